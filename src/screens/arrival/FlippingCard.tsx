import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Pressable, StyleSheet } from 'react-native';
import cardBack from '../../../assets/images/cards/back.webp';
import hand from '../../../assets/images/scenery/hand.webp';
import { useAccessibility } from '../../appContext';
import { Picture } from '../../components/Picture';
import { CARD_ASPECT_RATIO, RewardCard } from '../../components/RewardCard';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useEasedValue } from '../../components/useEasedValue';
import type { RewardCardId } from '../../domain/rewardCards';

const FLIP_DURATION_MS = 500;
const CARD_BACK_ASPECT_RATIO = 144 / 202;

interface FlippingCardProps {
  cardId: RewardCardId;
  isFlipped: boolean;
  backHeight: number;
  faceHeight: number;
  onFlip: () => void;
}

/** A face-down card that turns over and grows. With Reduce Motion its two sides cross-fade. */
export function FlippingCard({
  cardId,
  isFlipped,
  backHeight,
  faceHeight,
  onFlip,
}: FlippingCardProps): ReactElement {
  const { t } = useTranslation(['app', 'content']);
  const { isReduceMotionEnabled } = useAccessibility();
  const progress = useEasedValue(isFlipped ? 1 : 0, { durationMs: FLIP_DURATION_MS });
  const title = t(`content:cards.${cardId}`);
  useAnnouncement(isFlipped ? title : null);
  const backWidth = backHeight * CARD_BACK_ASPECT_RATIO;

  function interpolateHalves(
    outputRange: [number, number, number],
  ): Animated.AnimatedInterpolation<number> {
    return progress.interpolate({ inputRange: [0, 0.5, 1], outputRange });
  }

  // A width of exactly 0 makes a singular matrix, which Android ignores.
  const backStyle = isReduceMotionEnabled
    ? { opacity: interpolateHalves([1, 0.5, 0]) }
    : { transform: [{ scaleX: interpolateHalves([1, 0.001, 0.001]) }] };
  const faceStyle = isReduceMotionEnabled
    ? { opacity: progress }
    : {
        transform: [
          { scaleX: interpolateHalves([0.001, 0.001, 1]) },
          { scaleY: interpolateHalves([0.001, backHeight / faceHeight, 1]) },
        ],
      };

  return (
    <>
      <Animated.View aria-hidden={isFlipped} style={backStyle}>
        <Pressable
          role="button"
          aria-label={t('arrival.flipCard')}
          disabled={isFlipped}
          onPress={onFlip}
          style={({ pressed }) => ({
            transform: [{ rotate: '4deg' }, { translateY: pressed ? 4 : 0 }],
          })}
        >
          <Picture source={cardBack} width={backWidth} height={backHeight} />
          <Picture
            source={hand}
            width={backWidth * 0.42}
            height={backWidth * 0.49}
            style={styles.hand}
          />
        </Pressable>
      </Animated.View>
      {isFlipped && (
        <Animated.View
          accessible
          role="img"
          aria-label={title}
          testID="reward-card"

          style={[styles.face, faceStyle]}
        >
          <RewardCard cardId={cardId} caption={title} width={faceHeight * CARD_ASPECT_RATIO} />
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hand: { position: 'absolute', right: '-8%', bottom: '-4%' },
  face: { position: 'absolute', bottom: 0, transformOrigin: 'bottom' },
});
