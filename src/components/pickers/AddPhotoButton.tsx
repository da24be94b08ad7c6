import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime, useServices, useStoredData } from '../../appContext';
import type { IllustrationName } from '../../content/illustrations';
import { MAX_PHOTO_COUNT } from '../../domain/photo';
import { isPhotoLargeEnough } from '../../media/squareCrop';
import { Button } from '../Button';
import { ProblemDialog } from '../ProblemDialog';

const PROBLEM_ILLUSTRATIONS = {
  limitReached: 'limitReached',
  unreadable: 'photoError',
  tooSmall: 'photoError',
} satisfies Record<string, IllustrationName>;

type Problem = keyof typeof PROBLEM_ILLUSTRATIONS;

/** Opens the system photo picker, and then the crop screen. */
export function AddPhotoButton(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { photoLibrary, logger } = useServices();
  const { parentPass } = useRuntime();
  const { photos } = useStoredData();
  const [isPicking, setIsPicking] = useState(false);
  const [problem, setProblem] = useState<Problem | null>(null);

  async function pickPhoto(): Promise<void> {
    const photo = await parentPass.keepPassDuring(photoLibrary.pickPhoto);
    if (!photo) return;
    if (isPhotoLargeEnough(photo)) return navigation.navigate('PhotoCrop', { photo });
    await photoLibrary.discardPhoto(photo);
    setProblem('tooSmall');
  }

  function handlePress(): void {
    if (photos.length >= MAX_PHOTO_COUNT) return setProblem('limitReached');
    setIsPicking(true);
    pickPhoto()
      .catch((error: unknown) => {
        logger.logWarning('Failed to pick a photo', error);
        setProblem('unreadable');
      })
      .finally(() => setIsPicking(false));
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="camera-plus"
        label={isPicking ? t('photos.opening') : t('photos.add')}
        disabled={isPicking}
        onPress={handlePress}
      />
      {problem && (
        <ProblemDialog
          illustration={PROBLEM_ILLUSTRATIONS[problem]}
          title={t(`photos.problems.${problem}.title`, { max: MAX_PHOTO_COUNT })}
          message={t(`photos.problems.${problem}.message`)}
          onClose={() => setProblem(null)}
        />
      )}
    </>
  );
}
