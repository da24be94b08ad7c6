import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CARD_ASPECT_RATIO, RewardCard } from '../../components/RewardCard';
import { useLayout } from '../../components/useLayout';
import { isRareCard } from '../../domain/rewardCards';
import { formatDate } from '../../i18n/formatters';
import type { EarnedCard } from '../../storage/earnedCards';
import { colors, radii, spacing } from '../../theme';
import { SCALLOP_RADIUS } from './AlbumHeader';

const GAP = spacing.l;
const MIN_ROW_COUNT = 2;
const ROTATIONS_DEG = [-1.2, 1, 0.8, -0.9, -0.6];

export function CardGrid({
  cards,
  onOpen,
}: {
  cards: EarnedCard[];
  onOpen: (card: EarnedCard) => void;
}): ReactElement {
  const { t, i18n } = useTranslation(['app', 'content']);
  const { width, insets, isTablet } = useLayout();
  const paddingHorizontal =
    Math.max(insets.left, insets.right) + (isTablet ? spacing.xxl : spacing.margin);
  const gridWidth = width - 2 * paddingHorizontal;
  const columnCount = Math.max(2, Math.round(gridWidth / (isTablet ? 220 : 165)));
  const cardWidth = (gridWidth - GAP * (columnCount - 1)) / columnCount;
  const cardHeight = cardWidth / CARD_ASPECT_RATIO;

  function renderCard(card: EarnedCard, index: number): ReactElement {
    const date = formatDate(i18n, card.earnedAt, 'short');
    const title = t(`content:cards.${card.rewardCardId}`);
    return (
      <Pressable
        role="button"
        aria-label={t(isRareCard(card.rewardCardId) ? 'album.rareCard' : 'album.card', {
          title,
          date,
        })}
        onPress={() => onOpen(card)}
        style={{ transform: [{ rotate: `${ROTATIONS_DEG[index % ROTATIONS_DEG.length]}deg` }] }}
      >
        {({ pressed }) => (
          <RewardCard
            cardId={card.rewardCardId}
            caption={date}
            width={cardWidth}
            isPressed={pressed}
          />
        )}
      </Pressable>
    );
  }

  const placeholders = Array.from(
    { length: Math.max(1, MIN_ROW_COUNT * columnCount - cards.length) },
    (_, index) => ({ id: `placeholder-${index}` }),
  );
  const placeholder = (
    <View aria-hidden style={[styles.placeholder, { width: cardWidth, height: cardHeight }]}>
      <AppText variant="wordmark" color={colors.surfaceMutedEdge}>
        ?
      </AppText>
    </View>
  );

  return (
    <FlatList
      // FlatList cannot change its column count while it is mounted.
      key={columnCount}
      data={[...cards, ...placeholders]}
      numColumns={columnCount}
      initialNumToRender={4}
      windowSize={5}
      keyExtractor={({ id }) => id}
      renderItem={({ index }) => {
        const card = cards[index];
        return card ? renderCard(card, index) : placeholder;
      }}
      columnWrapperStyle={styles.row}
      contentContainerStyle={{
        paddingHorizontal,
        paddingTop: SCALLOP_RADIUS + GAP,
        paddingBottom: insets.bottom,
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: GAP, paddingBottom: GAP },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radii.card,
    borderColor: colors.surfaceMutedEdge,
    backgroundColor: colors.surfaceEdge,
  },
});
