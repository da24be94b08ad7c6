export const COMMON_CARD_IDS = [
  'foxKite',
  'lionIceCream',
  'frogFlower',
  'elephantBalloon',
  'bearHoney',
  'bunnyCarrot',
  'pandaScooter',
  'owlBook',
  'penguinSled',
  'foxPainter',
  'lionDrum',
  'frogUmbrella',
  'elephantBath',
  'bearBoat',
  'bunnySwing',
  'pandaCake',
  'owlTelescope',
  'penguinSurfboard',
  'foxCampfire',
  'lionFootball',
] as const;

export const RARE_CARD_IDS = [
  'penguinAstronaut',
  'bunnyWizard',
  'bearPirate',
  'pandaSuperhero',
] as const;

export const REWARD_CARD_IDS = [...COMMON_CARD_IDS, ...RARE_CARD_IDS] as const;

export type RewardCardId = (typeof REWARD_CARD_IDS)[number];

export function isRareCard(cardId: RewardCardId): boolean {
  return RARE_CARD_IDS.some((rareCardId) => rareCardId === cardId);
}
