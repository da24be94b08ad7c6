import type { Layout } from '../../components/useLayout';
import { sizes, spacing } from '../../theme';

/** Where each part of Arrival lies on the screen, in points. */
export interface ArrivalLayout {
  picture: { left: number; top: number; size: number };
  /** The column with the card, the characters and the Done button. */
  cardColumn: { left: number; width: number; bottom: number };
  /** The scale of the face-down card and the characters: 1 on a screen of 390 by 800 points. */
  scale: number;
  /** The height that the card may take once it is turned over. */
  revealedCardHeight: number;
}

const BUTTON_ROW_HEIGHT = sizes.childTarget + sizes.edge + spacing.l;
export const FACE_DOWN_CARD_HEIGHT = 190;

export function getArrivalLayout({ width, height, insets, isTablet }: Layout): ArrivalLayout {
  const bottom = Math.max(insets.bottom, spacing.m) + (isTablet ? spacing.xxl : 0);
  const cardBottom = height - bottom - BUTTON_ROW_HEIGHT;

  if (width > height) {
    const left = Math.max(insets.left, spacing.margin);
    const contentWidth = width - left - Math.max(insets.right, spacing.margin);
    const size = Math.min(height * 0.76, contentWidth * 0.46);
    const columnWidth = contentWidth * 0.5;
    return {
      picture: { left: left + (contentWidth * 0.5 - size) / 2, top: (height - size) / 2, size },
      cardColumn: { left: left + contentWidth - columnWidth, width: columnWidth, bottom },
      scale: Math.min(columnWidth / 370, (cardBottom - spacing.xxl) / FACE_DOWN_CARD_HEIGHT),
      revealedCardHeight: Math.min(cardBottom - insets.top - spacing.m, columnWidth * 0.68),
    };
  }

  const scale = Math.min(width / 390, height / 800);
  const top = insets.top + 76 * scale;
  const size = Math.min(width * 0.83, cardBottom - (FACE_DOWN_CARD_HEIGHT + 32) * scale - top);
  return {
    picture: { left: (width - size) / 2, top, size },
    cardColumn: { left: 0, width, bottom },
    scale,
    // Any larger, and the card would cover the characters' faces or the picture.
    revealedCardHeight: Math.min(268 * scale, cardBottom - top - size * 0.93),
  };
}
