import { COMMON_CARD_IDS, RARE_CARD_IDS, type RewardCardId } from '../rewardCards';

const COMMON_PROBABILITY = 0.85;

export interface CardDraw {
  /** Uniform in [0, 1). */
  rarityFraction: number;
  /** Uniform in [0, 1). */
  cardFraction: number;
  ownedCardIds: RewardCardId[];
}

/** Draws the rarity, then a card of that rarity, preferring one that the child does not own. */
export function drawCard({ rarityFraction, cardFraction, ownedCardIds }: CardDraw): RewardCardId {
  const cardIds = rarityFraction < COMMON_PROBABILITY ? COMMON_CARD_IDS : RARE_CARD_IDS;
  const unownedCardIds = cardIds.filter((cardId) => !ownedCardIds.includes(cardId));
  const candidateIds = unownedCardIds.length > 0 ? unownedCardIds : cardIds;
  return candidateIds[Math.floor(cardFraction * candidateIds.length)] ?? cardIds[0];
}
