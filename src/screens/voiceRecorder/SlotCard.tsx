import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { useFailureReporter } from '../../components/useFailureReporter';
import { useMediaContext } from '../../components/useMediaContext';
import type { RecordedClip, VoiceSlot } from '../../domain/voiceSet';
import { removeClip } from '../../media/storedMedia';
import { colors, spacing } from '../../theme';
import { SlotHeader } from './SlotHeader';

interface SlotCardProps {
  slot: VoiceSlot;
  clip: RecordedClip | undefined;
  isPlaying: boolean;
  disabled: boolean;
  onOpen: () => void;
  onPlay: (path: string) => void;
  onStop: () => void;
}

/** A slot that is not open for recording. */
export function SlotCard({
  slot,
  clip,
  isPlaying,
  disabled,
  onOpen,
  onPlay,
  onStop,
}: SlotCardProps): ReactElement {
  const { t } = useTranslation('settings');
  const context = useMediaContext();
  const reportFailure = useFailureReporter();
  const [isConfirming, setIsConfirming] = useState(false);
  const labelValues = { slot: t(`recorder.slots.${slot}.name`) };
  const status = clip
    ? t('recorder.recorded', { seconds: Math.round(clip.durationSec) })
    : t('recorder.empty');

  function handleDelete(): void {
    setIsConfirming(false);
    onStop();
    removeClip(context, slot).catch(reportFailure);
  }

  return (
    <>
      <Panel contentStyle={{ padding: spacing.m }}>
        <SlotHeader
          slot={slot}
          status={status}
          statusColor={clip ? colors.success : colors.textSecondary}
        >
          {clip && (
            <>
              <IconButton
                icon={isPlaying ? 'stop' : 'play'}
                tint="blue"
                label={t(isPlaying ? 'recorder.stopPlaying' : 'recorder.play', labelValues)}
                disabled={disabled}
                onPress={isPlaying ? onStop : () => onPlay(clip.path)}
              />
              <IconButton
                icon="trash"
                tint="red"
                label={t('recorder.delete', labelValues)}
                disabled={disabled}
                onPress={() => setIsConfirming(true)}
              />
            </>
          )}
          <IconButton
            icon="microphone"
            tint="yellow"
            label={t(clip ? 'recorder.openAgain' : 'recorder.open', labelValues)}
            disabled={disabled}
            onPress={onOpen}
          />
        </SlotHeader>
      </Panel>
      {isConfirming && (
        <ConfirmDialog
          illustration="deletion"
          title={t('recorder.deleteTitle')}
          message={t('recorder.deleteMessage', labelValues)}
          confirmLabel={t('delete')}
          onConfirm={handleDelete}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
