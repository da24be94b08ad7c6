import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ErrorText } from '../../components/ErrorText';
import { IconButton } from '../../components/IconButton';
import { RaisedSurface } from '../../components/RaisedSurface';
import { MAX_RECORDING_SEC, type VoiceSlot } from '../../domain/voiceSet';
import type { RecordingState } from '../../media/recordingController';
import { colors, radii, spacing } from '../../theme';
import { LevelMeter } from './LevelMeter';
import { RecordButton } from './RecordButton';
import { SlotHeader } from './SlotHeader';

const BORDER_WIDTH = 3;

interface RecordingCardProps {
  slot: VoiceSlot;
  state: RecordingState;
  onStart: () => void;
  onStop: () => void;
  /** Cancels the recording, or closes the card while there is none. */
  onCancel: () => void;
}

/** The open slot: its record button, level meter and a suggestion of what to say. */
export function RecordingCard({
  slot,
  state,
  onStart,
  onStop,
  onCancel,
}: RecordingCardProps): ReactElement {
  const { t } = useTranslation(['settings', 'app']);
  const isRecording = state.status === 'recording';
  const { elapsedSec, levels } = isRecording ? state : { elapsedSec: 0, levels: [] };
  const outlineColor = isRecording ? colors.clockWedge : colors.buttonPrimary;
  const statusText = t(isRecording ? 'recorder.recording' : 'recorder.ready', {
    seconds: Math.floor(elapsedSec),
    max: MAX_RECORDING_SEC,
  });

  return (
    <RaisedSurface
      edgeColor={outlineColor}
      faceStyle={[styles.face, { borderColor: outlineColor }]}
    >
      <SlotHeader
        slot={slot}
        status={statusText}
        statusColor={isRecording ? colors.danger : colors.textSecondary}
      >
        <IconButton
          icon="x"
          tint="blue"
          label={isRecording ? t('recorder.cancel') : t('app:common.close')}
          onPress={onCancel}
        />
      </SlotHeader>
      <View style={styles.controls}>
        <LevelMeter levels={levels} direction="row-reverse" />
        <RecordButton
          isRecording={isRecording}
          elapsedSec={elapsedSec}
          onPress={isRecording ? onStop : onStart}
        />
        <LevelMeter levels={levels} direction="row" />
      </View>
      {(state.status === 'failed' || state.status === 'tooShort') && (
        <ErrorText message={t(`recorder.${state.status}`)} />
      )}
      <View style={styles.suggestion}>
        <AppText variant="small" color={colors.textSecondary} align="center">
          {t('recorder.suggestionLabel')}
        </AppText>
        <AppText variant="strong" align="center">
          {t(`recorder.slots.${slot}.suggestion`)}
        </AppText>
      </View>
    </RaisedSurface>
  );
}

const styles = StyleSheet.create({
  face: { gap: spacing.s, padding: spacing.m - BORDER_WIDTH, borderWidth: BORDER_WIDTH },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.m,
  },
  suggestion: {
    padding: spacing.m,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.background,
  },
});
