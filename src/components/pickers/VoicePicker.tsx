import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import bunnyMicrophone from '../../../assets/images/characters/bunny-microphone.webp';
import { useObservable, useRuntime, useStoredData } from '../../appContext';
import { VOICE_AVATARS } from '../../content/voiceAvatars';
import { BUILT_IN_VOICE_IDS } from '../../content/voices';
import { VOICE_SLOTS } from '../../domain/voiceSet';
import { colors, spacing, tints } from '../../theme';
import { AppText } from '../AppText';
import { Callout } from '../Callout';
import { Icon } from '../Icon';
import { Picture } from '../Picture';
import { RaisedPressable } from '../RaisedPressable';
import { useLayout } from '../useLayout';
import { usePreviewPlayer } from '../usePreviewPlayer';
import { useStoreWriter } from '../useStoreWriter';
import { ChoiceGrid } from './ChoiceGrid';
import { ChoiceTile } from './ChoiceTile';
import type { PickerProps, PickerSize } from './pickerProps';

const VOICE_KEYS = [...BUILT_IN_VOICE_IDS, 'custom'] as const;

/** A tap selects a voice and plays a sample of it. */
export function VoicePicker({ size, columnCount }: PickerProps): ReactElement {
  const { t, i18n } = useTranslation(['settings', 'content']);
  const navigation = useNavigation();
  const { soundController } = useRuntime();
  const { preferences, customVoiceSet } = useStoredData();
  const { updatePreferences } = useStoreWriter();
  const { playingId, startPreview } = usePreviewPlayer();
  const builtInVoiceLanguage = useObservable(soundController.builtInVoiceLanguage);

  function selectVoice(voiceSetId: string): void {
    updatePreferences({ voiceSetId });
    void startPreview(voiceSetId, (signal) => soundController.previewVoice(voiceSetId, signal));
  }

  return (
    <View style={{ gap: size === 'large' ? spacing.l : spacing.m }}>
      <ChoiceGrid label={t('sections.voice')} size={size} columnCount={columnCount}>
        {VOICE_KEYS.map((key) => {
          const voiceSetId = key === 'custom' ? customVoiceSet?.id : key;
          const name = t(`content:voices.${key}`);
          return (
            <ChoiceTile
              key={key}
              label={name}
              caption={name}
              size={size}
              isSelected={voiceSetId === preferences.voiceSetId}
              markIcon={voiceSetId === playingId ? 'speaker-high' : 'check'}
              onPress={() =>
                voiceSetId ? selectVoice(voiceSetId) : navigation.navigate('VoiceRecorder')
              }
            >
              <Picture source={VOICE_AVATARS[key]} width="100%" height="100%" />
            </ChoiceTile>
          );
        })}
      </ChoiceGrid>
      <RecordVoiceButton size={size} />
      {builtInVoiceLanguage !== i18n.language && (
        <Callout
          icon="translate"
          tint="blue"
          title={t('voices.languageTitle')}
          message={t('voices.languageMessage')}
        />
      )}
    </View>
  );
}

function RecordVoiceButton({ size }: { size: PickerSize }): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { customVoiceSet } = useStoredData();
  const { isLargeText, isWide } = useLayout();
  const pictureHeight = size === 'large' && isWide ? 112 : 84;
  const detail = customVoiceSet
    ? t('voices.recordedCount', {
        recorded: Object.keys(customVoiceSet.clips).length,
        total: VOICE_SLOTS.length,
      })
    : t('voices.recordMessage');

  return (
    <RaisedPressable
      aria-label={`${t('voices.recordTitle')}, ${detail}`}
      onPress={() => navigation.navigate('VoiceRecorder')}
      color={tints.violet.background}
      edgeColor={colors.slotNext}
      faceStyle={styles.recordFace}
    >
      {(!isLargeText || (isWide && size === 'large')) && (
        <Picture
          source={bunnyMicrophone}
          width={pictureHeight * (11 / 13)}
          height={pictureHeight}
          style={styles.recordPicture}
        />
      )}
      <View style={styles.recordText}>
        <AppText variant={size === 'large' && isWide ? 'section' : 'rowTitle'}>
          {t('voices.recordTitle')}
        </AppText>
        <AppText variant="small">{detail}</AppText>
      </View>
      <Icon name="caret-right" size={18} color={tints.violet.foreground} />
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  recordFace: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingHorizontal: spacing.l,
  },
  recordPicture: { alignSelf: 'flex-end', marginTop: spacing.s },
  recordText: { flex: 1, paddingVertical: spacing.m },
});
