import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { CARD_ASPECT_RATIO, RewardCard } from '../../components/RewardCard';
import { useBackButton } from '../../components/useBackButton';
import { useFadeIn } from '../../components/useFadeIn';
import { useLayout } from '../../components/useLayout';
import { formatDate } from '../../i18n/formatters';
import type { EarnedCard } from '../../storage/earnedCards';
import { colors, sizes, spacing } from '../../theme';

/** One card, large, over the album. A tap anywhere closes it. */
export function CardDetail({
  card,
  onClose,
}: {
  card: EarnedCard;
  onClose: () => void;
}): ReactElement {
  const { t, i18n } = useTranslation(['app', 'content']);
  const { width, height, isShort } = useLayout();
  const opacity = useFadeIn();
  const cardWidth = Math.min(width * 0.84, height * (isShort ? 0.84 : 0.64) * CARD_ASPECT_RATIO);
  const title = t(`content:cards.${card.rewardCardId}`);
  useBackButton(onClose);

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.scrim, isShort && styles.row, { opacity }]}
    >
      <Pressable accessible={false} aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
      <View accessible role="img" aria-label={title} style={styles.card}>
        <RewardCard cardId={card.rewardCardId} caption={title} width={cardWidth} />
      </View>
      <View style={styles.footer}>
        <AppText variant="section" color={colors.textOnDark}>
          {formatDate(i18n, card.earnedAt, 'long')}
        </AppText>
        <IconButton icon="x" size={sizes.childTarget} label={t('common.close')} onPress={onClose} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    zIndex: 2,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.l,
    backgroundColor: colors.deepScrim,
  },
  row: { flexDirection: 'row', gap: spacing.xxl },
  card: { pointerEvents: 'none' },
  footer: { alignItems: 'center', gap: spacing.l },
});
