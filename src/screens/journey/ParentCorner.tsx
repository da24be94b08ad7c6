import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { useServices } from '../../appContext';
import { Icon } from '../../components/Icon';
import { hideNotice, showNotice } from '../../components/NoticeHost';
import { useEasedValue } from '../../components/useEasedValue';
import { colors, radii, sizes } from '../../theme';

const HOLD_DURATION_MS = 3000;
const DISC_SIZE = 36;

/** Opens the parent menu after a long press, or at once through a screen reader. */
export function ParentCorner({ onOpen }: { onOpen: () => void }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [isHeld, setIsHeld] = useState(false);
  const holdProgress = useEasedValue(isHeld ? 1 : 0, {
    durationMs: isHeld ? HOLD_DURATION_MS : 150,
  });

  // Not `onLongPress`: that is cancelled once the finger drifts 10 points, as it does in a moving car.
  const holdTimeoutId = useRef<ReturnType<typeof setTimeout> | null>(null);
  useEffect(() => () => clearTimeout(holdTimeoutId.current ?? undefined), []);

  function startHold(): void {
    setIsHeld(true);
    holdTimeoutId.current = setTimeout(() => {
      holdTimeoutId.current = null;
      haptics.playFeedback('tap');
      // The hint would cover the gate's lowest keys.
      hideNotice();
      onOpen();
    }, HOLD_DURATION_MS);
  }

  function endHold(): void {
    setIsHeld(false);
    if (holdTimeoutId.current === null) return;
    clearTimeout(holdTimeoutId.current);
    holdTimeoutId.current = null;
    showNotice(t('journey.parentMenuHint'));
  }

  return (
    <Pressable
      role="button"
      aria-label={t('journey.parentMenu')}
      onPressIn={startHold}
      onPressOut={endHold}

      // TalkBack sends the `activate` action; VoiceOver sends an accessibility tap.
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onOpen}
      onAccessibilityTap={onOpen}
      style={styles.corner}
    >
      {/* Larger than a fingertip, so that the holder sees it grow. */}
      <Animated.View
        style={[
          styles.holdIndicator,
          { opacity: holdProgress, transform: [{ scale: holdProgress }] },
        ]}
      />
      <View style={[styles.disc, isHeld && styles.heldDisc]}>
        <Icon name="dots-three" size={22} color={colors.textDisplay} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  corner: {
    width: sizes.parentCorner,
    height: sizes.parentCorner,
    alignItems: 'center',
    justifyContent: 'center',
  },
  holdIndicator: {
    position: 'absolute',
    width: 120,
    height: 120,
    borderRadius: radii.round,
    backgroundColor: colors.buttonPrimary,
    pointerEvents: 'none',
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    opacity: 0.7,
  },
  heldDisc: { opacity: 1 },
});
