import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime, useStoredData } from '../../appContext';
import { IconButton } from '../../components/IconButton';
import { ListPanel } from '../../components/ListPanel';
import { ToggleRow } from '../../components/ToggleRow';
import { usePreviewPlayer } from '../../components/usePreviewPlayer';
import { useStoreWriter } from '../../components/useStoreWriter';
import { ValueSlider } from '../../components/ValueSlider';
import { spacing } from '../../theme';

const VOLUME_STEP = 0.05;

export function SoundPanel(): ReactElement {
  const { t } = useTranslation('settings');
  const { soundController } = useRuntime();
  const { preferences } = useStoredData();
  const { updatePreferences } = useStoreWriter();
  const { playingId, startPreview, stopPreview } = usePreviewPlayer();
  const isMusicPlaying = playingId !== null;

  function playMusic(): void {
    if (!isMusicPlaying) void startPreview('music', soundController.previewMusic);
  }

  function handleMusicToggle(musicOn: boolean): void {
    stopPreview();
    updatePreferences({ musicOn });
  }

  function handleVolumeChange(value: number): void {
    // Native sliders report 32-bit floats, whose last step can land just above 1.
    updatePreferences({ musicVolume: Math.round(value * 100) / 100 });
  }

  return (
    <ListPanel>
      <ToggleRow
        icon="chat-circle-dots"
        tint="blue"
        title={t('sound.voice')}
        isOn={preferences.voiceOn}
        onChange={(voiceOn) => updatePreferences({ voiceOn })}
      />
      <View>
        <ToggleRow
          icon="music-notes"
          tint="violet"
          title={t('sound.music')}
          isOn={preferences.musicOn}
          onChange={handleMusicToggle}
        />
        <View style={styles.volume}>
          <IconButton
            icon={isMusicPlaying ? 'stop' : 'play'}
            tint="blue"
            label={isMusicPlaying ? t('sound.stopMusic') : t('sound.playMusic')}
            onPress={isMusicPlaying ? stopPreview : playMusic}
          />
          <ValueSlider
            label={t('sound.volume')}
            minimumIcon="speaker-low"
            maximumIcon="speaker-high"
            step={VOLUME_STEP}
            value={preferences.musicVolume}
            onSlidingStart={playMusic}
            onValueChange={handleVolumeChange}
          />
        </View>
      </View>
    </ListPanel>
  );
}

const styles = StyleSheet.create({
  volume: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 10,
    paddingRight: spacing.l,
    paddingBottom: spacing.m,
  },
});
