import { COMMON_CARD_IDS, isRareCard, RARE_CARD_IDS } from '../rewardCards';
import { drawCard } from './rewards';

test('15 of 100 evenly spaced draws are rare', () => {
  const cardIds = Array.from({ length: 100 }, (_, index) =>
    drawCard({ rarityFraction: index / 100, cardFraction: 0, ownedCardIds: [] }),
  );
  expect(cardIds.filter(isRareCard)).toHaveLength(15);
});

test('the one unowned card of the drawn rarity is given', () => {
  const [unownedCardId, ...ownedCardIds] = RARE_CARD_IDS;
  expect(drawCard({ rarityFraction: 0.9, cardFraction: 0.99, ownedCardIds })).toBe(unownedCardId);
});

test('a complete set of common cards gives a duplicate, not a rare card', () => {
  const draw = { rarityFraction: 0.1, cardFraction: 0.99, ownedCardIds: [...COMMON_CARD_IDS] };
  expect(drawCard(draw)).toBe(COMMON_CARD_IDS.at(-1));
});
