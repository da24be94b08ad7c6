export const colors = {
  textPrimary: '#2B2A4C',
  textSecondary: '#625E80',
  textDisplay: '#353A73',
  textOnDark: '#FFFFFF',
  background: '#FFF8EA',
  surface: '#FFFFFF',
  surfaceEdge: '#F7E6C4',
  surfaceMutedEdge: '#E6CF9F',
  /** The edge of a white surface that lies on a picture. */
  translucentEdge: 'rgba(43, 42, 76, 0.14)',
  buttonPrimary: '#FFCB3D',
  buttonPrimaryEdge: '#E89A16',
  link: '#2E66C4',
  linkEdge: '#214E9B',
  advice: '#E1F0FB',
  adviceEdge: '#C5DFF4',
  success: '#17764E',
  danger: '#C8321F',
  dangerEdge: '#962414',
  controlOff: '#7C7A92',
  scrim: 'rgba(43, 42, 76, 0.62)',
  deepScrim: 'rgba(43, 42, 76, 0.9)',
  nightScrim: 'rgba(24, 20, 96, 0.4)',
  clockWedge: '#E34F38',
  slotEmpty: '#6256BC',
  slotOutline: '#8479D6',
  slotNext: '#A99CF2',
  sparkle: '#FFE9A3',
  road: '#595A8C',
  roadMarker: '#B4B5D9',
  sky: '#8FD8F4',
  horizon: '#D6F2F6',
  grass: '#74C96B',
  teal: '#22B8B0',
  coral: '#FF6B4F',
  violet: '#8B6FE0',
  blue: '#3F86E8',
  pink: '#FF9FB2',
  sunlight: '#FFD75E',
  sunray: '#FFE58F',
} as const;

/** Pairs for icon badges and notices. Each foreground has a contrast of 4.5 on its background. */
export const tints = {
  red: { background: '#FFE1E4', foreground: '#B92D1B' },
  yellow: { background: '#FFEBAD', foreground: '#855400' },
  blue: { background: colors.advice, foreground: colors.link },
  green: { background: '#D7F3DC', foreground: colors.success },
  violet: { background: '#E4DCFB', foreground: '#5F45BC' },
} as const;

export type Tint = keyof typeof tints;

const fonts = {
  display: 'Fredoka-SemiBold',
  bold: 'Nunito-ExtraBold',
  regular: 'Nunito-SemiBold',
} as const;

/** `maxScale` limits how far the system text size enlarges a variant: large text grows less. */
export const textVariants = {
  wordmark: { fontFamily: fonts.display, fontSize: 54, lineHeight: 60, maxScale: 1 },
  childTitle: { fontFamily: fonts.display, fontSize: 32, lineHeight: 40, maxScale: 1 },
  title: { fontFamily: fonts.display, fontSize: 26, lineHeight: 32, maxScale: 1.25 },
  figure: { fontFamily: fonts.display, fontSize: 24, lineHeight: 30, maxScale: 1.5 },
  section: { fontFamily: fonts.display, fontSize: 20, lineHeight: 26, maxScale: 1.6 },
  caption: { fontFamily: fonts.display, fontSize: 18, lineHeight: 24, maxScale: 1.7 },
  placeName: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 27, maxScale: 1.6 },
  rowTitle: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 23, maxScale: 1.8 },
  strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21, maxScale: 2 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21, maxScale: 2 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19, maxScale: 2 },
} as const;

export type TextVariant = keyof typeof textVariants;

export const spacing = { xs: 4, s: 8, m: 12, l: 16, margin: 20, xl: 24, xxl: 32 } as const;

export const radii = { thumbnail: 15, card: 22, panel: 24, board: 32, round: 999 } as const;

export const sizes = {
  parentTarget: 48,
  childTarget: 64,
  primaryButton: 68,
  parentCorner: 72,
  badge: 44,
  edge: 4,
  primaryEdge: 6,
  columnWidth: 560,
  twoColumnWidth: 1000,
} as const;

/** The style of content that fills a phone's width, and is centred on a wider screen. */
export const centeredColumn = {
  width: '100%',
  maxWidth: sizes.columnWidth,
  alignSelf: 'center',
} as const;
