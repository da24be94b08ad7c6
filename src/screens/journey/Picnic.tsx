import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import picnic from '../../../assets/images/characters/picnic.webp';
import { useObservable, useRuntime } from '../../appContext';
import { Picture } from '../../components/Picture';
import type { JourneyLayout } from './journeyLayout';
import { SpeechBubble } from './SpeechBubble';
import { useTimeQuestion } from './useTimeQuestion';

const PICNIC_ASPECT_RATIO = 390 / 190;

/** Replaces the car while the trip is paused. A tap plays the pause message. */
export function Picnic({ layout }: { layout: JourneyLayout }): ReactElement {
  const { t } = useTranslation();
  const { track, scale } = layout;
  const isSpeaking = useObservable(useRuntime().soundController.isSpeaking);
  const { requestAnswer } = useTimeQuestion();
  const width = Math.min(track.width, 370 * scale);
  const height = width / PICNIC_ASPECT_RATIO;

  return (
    <Pressable
      role="button"
      aria-label={t('journey.picnic')}
      onPress={requestAnswer}
      style={({ pressed }) => [
        styles.picnic,
        {
          left: track.left + (track.width - width) / 2,
          top: track.top + track.height + 14 * scale - height,
        },
        pressed && styles.pressed,
      ]}
    >
      <Picture source={picnic} width={width} height={height} />
      {isSpeaking && (
        <SpeechBubble songCount={null} scale={scale} tailSide="left" style={styles.bubble} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  picnic: { position: 'absolute' },
  pressed: { transform: [{ translateY: 2 }] },
  bubble: { left: '72%', top: 0 },
});
