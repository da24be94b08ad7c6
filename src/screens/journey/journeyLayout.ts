import type { Layout } from '../../components/useLayout';
import { sizes, spacing } from '../../theme';

export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Where each part of Journey lies on the screen, in points. */
export interface JourneyLayout {
  /** The clock, the minutes and the buttons. */
  header: Frame;
  board: Frame;
  /** The part of the road along which the car drives. */
  track: Frame;
  landscapeHeight: number;
  /** The scale of the car and the track, where 1 is for a screen of 390 by 844 points. */
  scale: number;
}

const MIN_HEADER_HEIGHT = sizes.parentCorner + sizes.childTarget + sizes.edge;
const ROAD_HEIGHT = 56;
const LANDSCAPE_HEIGHT = 165;
/** The height that the car needs above the road. */
const CAR_CLEARANCE = 104;

export function getJourneyLayout(screenLayout: Layout): JourneyLayout {
  return screenLayout.width > screenLayout.height
    ? getLandscapeLayout(screenLayout)
    : getPortraitLayout(screenLayout);
}

function getPortraitLayout({ width, height, insets, isTablet }: Layout): JourneyLayout {
  const scale = Math.max(0.75, Math.min(width / 390, height / 844));
  const margin = spacing.l * scale;
  const headerHeight = MIN_HEADER_HEIGHT * Math.max(1, scale);
  const boardTop = insets.top + headerHeight + spacing.xs;
  const roadTop = height - Math.max(insets.bottom + spacing.l, 32 * scale) - ROAD_HEIGHT * scale;
  const boardSize = Math.min(width - 2 * margin, roadTop - boardTop - (CAR_CLEARANCE + 8) * scale);
  const unusedHeight = Math.max(0, roadTop - boardTop - boardSize - LANDSCAPE_HEIGHT * scale);
  const contentWidth = isTablet ? boardSize : width - 2 * margin;

  return {
    header: {
      left: (width - contentWidth) / 2,
      top: insets.top,
      width: contentWidth,
      height: headerHeight,
    },
    board: {
      left: (width - boardSize) / 2,
      top: boardTop + unusedHeight / 3,
      width: boardSize,
      height: boardSize,
    },
    track: { left: margin, top: roadTop, width: width - 2 * margin, height: ROAD_HEIGHT * scale },
    // The board must not hide the mountains.
    landscapeHeight: Math.min(LANDSCAPE_HEIGHT * scale, roadTop - boardTop - boardSize),
    scale,
  };
}

function getLandscapeLayout({ width, height, insets, isTablet }: Layout): JourneyLayout {
  const scale = isTablet ? Math.min(1.5, width / 800) : Math.min(1, height / 400);
  const margin = spacing.l * scale;
  const left = Math.max(insets.left, margin);
  const right = width - Math.max(insets.right, margin);
  const top = insets.top + margin;
  const roadTop =
    height - Math.max(insets.bottom + spacing.xs, isTablet ? 72 : 20) - ROAD_HEIGHT * scale;
  // On a phone the board overlaps the road; a tablet is tall enough to keep it above.
  const boardBottom = isTablet ? roadTop - margin : height - Math.max(insets.bottom, margin) - 6;
  const boardSize = Math.min(boardBottom - top, (right - left) * (isTablet ? 0.55 : 0.46));
  const paneLeft = left + boardSize + margin;
  const paneWidth = right - paneLeft;

  return {
    header: {
      left: paneLeft,
      top: insets.top + (isTablet ? margin : 0),
      width: paneWidth,
      height: MIN_HEADER_HEIGHT * Math.max(1, scale),
    },
    board: { left, top: (top + boardBottom - boardSize) / 2, width: boardSize, height: boardSize },
    track: { left: paneLeft, top: roadTop, width: paneWidth, height: ROAD_HEIGHT * scale },
    landscapeHeight: LANDSCAPE_HEIGHT * (isTablet ? 1 : 0.9) * scale,
    scale,
  };
}
