import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import bear from '../../../assets/images/characters/bear-party.webp';
import bunny from '../../../assets/images/characters/bunny-party.webp';
import { useAccessibility, useRuntime, useServices } from '../../appContext';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Picture } from '../../components/Picture';
import { RaisedPressable } from '../../components/RaisedPressable';
import { useBackButton } from '../../components/useBackButton';
import { useEasedValue } from '../../components/useEasedValue';
import { useLayout } from '../../components/useLayout';
import { useResetNavigation } from '../../components/useResetNavigation';
import { colors, sizes, spacing } from '../../theme';
import { ArrivalBackdrop } from './ArrivalBackdrop';
import { FACE_DOWN_CARD_HEIGHT, getArrivalLayout } from './arrivalLayout';
import { Confetti } from './Confetti';
import { FinishedPuzzle } from './FinishedPuzzle';
import { FlippingCard } from './FlippingCard';

export function ArrivalScreen(): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { tripController, soundController } = useRuntime();
  const { isReduceMotionEnabled } = useAccessibility();
  const resetNavigation = useResetNavigation();
  const { picture, cardColumn, scale, revealedCardHeight } = getArrivalLayout(useLayout());
  // Read once, so that the card stays in view while this screen fades out after "Done".
  const [trip] = useState(tripController.getSnapshot);
  const [isFlipped, setIsFlipped] = useState(trip?.isCardFlipped ?? false);
  const isNightMode = trip?.isNightMode ?? false;
  const characterSize = { width: 108 * scale, height: 144 * scale };
  const doneOpacity = useEasedValue(isFlipped ? 1 : 0, { durationMs: 500 });
  useBackButton();

  useEffect(() => {
    if (!isNightMode) haptics.playFeedback('success');
  }, [haptics, isNightMode]);

  function flipCard(): void {
    setIsFlipped(true);
    tripController.flipCard();
    soundController.playEffect('cardFlip');
    haptics.playFeedback('success');
  }

  function finishArrival(): void {
    tripController.dismissArrival();
    resetNavigation('Home');
  }

  return (
    <View style={styles.screen}>
      <ArrivalBackdrop />
      <FinishedPuzzle {...picture} />
      <View style={[styles.cardColumn, cardColumn]}>
        <View style={styles.cardRow}>
          <View style={[styles.characters, { width: 384 * scale }]}>
            <Picture source={bear} {...characterSize} />
            <Picture source={bunny} {...characterSize} />
          </View>
          {trip?.rewardCardId && (
            <FlippingCard
              cardId={trip.rewardCardId}
              isFlipped={isFlipped}
              backHeight={FACE_DOWN_CARD_HEIGHT * scale}
              faceHeight={revealedCardHeight}
              onFlip={flipCard}
            />
          )}
        </View>
        {/* It appears with the card's face, so that an accidental tap cannot skip the flip. */}
        <Animated.View style={[styles.doneRow, { opacity: doneOpacity }]}>
          {isFlipped && (
            <RaisedPressable
              aria-label={t('arrival.done')}
              edgeColor={colors.translucentEdge}
              radius={sizes.childTarget / 2}
              faceStyle={styles.doneFace}
              onPress={finishArrival}
            >
              <Icon name="house" size={28} />
              <AppText variant="title" fixedSize={26}>
                {t('arrival.done')}
              </AppText>
            </RaisedPressable>
          )}
        </Animated.View>
      </View>
      {!isReduceMotionEnabled && !isNightMode && <Confetti />}
      {isNightMode && !isFlipped && <View style={[StyleSheet.absoluteFill, styles.night]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  cardColumn: { position: 'absolute', alignItems: 'center', gap: spacing.l },
  cardRow: { alignSelf: 'stretch', alignItems: 'center' },
  characters: {
    position: 'absolute',
    bottom: -spacing.s,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  doneRow: { height: sizes.childTarget + sizes.edge },
  doneFace: {
    height: sizes.childTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    paddingHorizontal: spacing.xxl,
  },
  night: { backgroundColor: colors.nightScrim, pointerEvents: 'none' },
});
