import { useTranslation } from 'react-i18next';
import type { ImageSourcePropType } from 'react-native';
import { useServices, useStoredData } from '../appContext';
import { getPuzzle } from '../content/puzzles';
import { VOICE_AVATARS } from '../content/voiceAvatars';
import { resolveBuiltInVoiceId } from '../content/voices';

interface Selection {
  name: string;
  image: ImageSourcePropType;
}

/** The chosen photo or built-in picture. */
export function useSelectedPuzzle(): Selection {
  const { t } = useTranslation('content');
  const { mediaFiles } = useServices();
  const { preferences, photos } = useStoredData();

  const photo = photos.find(({ id }) => id === preferences.puzzleImageId);
  if (photo) return { name: t('photo'), image: { uri: mediaFiles.getUri(photo.path) } };
  const puzzle = getPuzzle(preferences.puzzleImageId);
  return { name: t(`puzzles.${puzzle.id}`), image: puzzle.image };
}

export function useSelectedVoice(): Selection {
  const { t } = useTranslation('content');
  const { preferences, customVoiceSet } = useStoredData();

  const builtInVoiceId = resolveBuiltInVoiceId(preferences.voiceSetId);
  const voiceId = preferences.voiceSetId === customVoiceSet?.id ? 'custom' : builtInVoiceId;
  return { name: t(`voices.${voiceId}`), image: VOICE_AVATARS[voiceId] };
}
