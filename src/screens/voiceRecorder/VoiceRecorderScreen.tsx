import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import bunnyMicrophone from '../../../assets/images/characters/bunny-microphone.webp';
import { useObservable, useRuntime, useServices, useStoredData } from '../../appContext';
import { AppText } from '../../components/AppText';
import { Columns } from '../../components/Columns';
import { Panel } from '../../components/Panel';
import { ParentScreen } from '../../components/ParentScreen';
import { ProblemDialog } from '../../components/ProblemDialog';
import { useFailureReporter } from '../../components/useFailureReporter';
import { useLayout } from '../../components/useLayout';
import { usePreviewPlayer } from '../../components/usePreviewPlayer';
import { VOICE_SLOTS, type CustomVoiceSet, type VoiceSlot } from '../../domain/voiceSet';
import { colors, spacing } from '../../theme';
import { RecordingCard } from './RecordingCard';
import { SlotCard } from './SlotCard';
import { useRecordingController } from './useRecordingController';

const HERO = [{ source: bunnyMicrophone, width: 110, height: 130 }];

function findEmptySlot(voiceSet: CustomVoiceSet | null): VoiceSlot | undefined {
  return VOICE_SLOTS.find((slot) => !voiceSet?.clips[slot]);
}

export function VoiceRecorderScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'app']);
  const { system } = useServices();
  const { isShort, isWide } = useLayout();
  const { store, soundController } = useRuntime();
  const { customVoiceSet } = useStoredData();
  const controller = useRecordingController();
  const state = useObservable(controller);
  const { playingId, startPreview, stopPreview } = usePreviewPlayer();
  const reportFailure = useFailureReporter();
  const [openSlot, setOpenSlot] = useState(() => findEmptySlot(customVoiceSet));
  const isBusy = ['starting', 'recording', 'saving'].includes(state.status);

  // The open slot is as tall as the other three, so on a wide screen it has a column to itself.
  const firstSlots = isWide && openSlot ? [openSlot] : VOICE_SLOTS.slice(0, 2);

  function changeOpenSlot(slot: VoiceSlot | undefined): void {
    controller.clearError();
    setOpenSlot(slot);
  }

  async function recordClip(slot: VoiceSlot): Promise<void> {
    stopPreview();
    await controller.recordClip(slot);
    if (controller.getSnapshot().status === 'saved') {
      setOpenSlot(findEmptySlot(store.getSnapshot().customVoiceSet));
    }
  }

  function playClip(path: string): void {
    startPreview(path, (signal) => soundController.previewRecording(path, signal)).catch(
      (error: unknown) => reportFailure(error, t('recorder.unreadable')),
    );
  }

  function renderSlot(slot: VoiceSlot): ReactElement {
    if (slot === openSlot) {
      return (
        <RecordingCard
          key={slot}
          slot={slot}
          state={state}
          onStart={() => void recordClip(slot)}
          onStop={controller.stopRecording}
          onCancel={isBusy ? controller.cancelRecording : () => changeOpenSlot(undefined)}
        />
      );
    }
    const clip = customVoiceSet?.clips[slot];
    return (
      <SlotCard
        key={slot}
        slot={slot}
        clip={clip}
        isPlaying={clip?.path === playingId}
        disabled={isBusy}
        onOpen={() => changeOpenSlot(slot)}
        onPlay={playClip}
        onStop={stopPreview}
      />
    );
  }

  return (
    <ParentScreen title={t('recorder.title')} hero={HERO} isFullWidth>
      {!isShort && (
        <Panel contentStyle={styles.intro}>
          <AppText variant="rowTitle" align="center">
            {t('recorder.intro')}
          </AppText>
        </Panel>
      )}
      <Columns
        first={firstSlots.map(renderSlot)}
        second={VOICE_SLOTS.filter((slot) => !firstSlots.includes(slot)).map(renderSlot)}
      />
      <AppText variant="small" color={colors.textSecondary} align="center">
        {t('recorder.privacy')}
      </AppText>
      {state.status === 'denied' && (
        <ProblemDialog
          illustration="microphoneDenied"
          title={t('recorder.deniedTitle')}
          message={t('recorder.deniedMessage')}
          action={{ label: t('app:common.openSettings'), onPress: system.openSettings }}
          onClose={controller.clearError}
        />
      )}
    </ParentScreen>
  );
}

const styles = StyleSheet.create({
  intro: { paddingVertical: spacing.m, backgroundColor: colors.advice },
});
