import type { TextStyle } from 'react-native';

// Each name is both the file name, which Android resolves, and the PostScript name, which iOS resolves.
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  serif: 'Literata-Regular',
  serifSemibold: 'Literata-SemiBold',
} as const;

export const TEXT_VARIANTS = {
  pageTitle: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  section: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  rowTitle: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.1 },
  bodyLarge: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 19 },
  labelStrong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14, letterSpacing: -0.25 },
  serifTitle: { fontFamily: FONTS.serifSemibold, fontSize: 28, lineHeight: 34 },
  serifHeading: { fontFamily: FONTS.serifSemibold, fontSize: 24, lineHeight: 30 },
  serifBody: { fontFamily: FONTS.serif, fontSize: 16, lineHeight: 25 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MAX_FONT_SCALE = 2;
/** Titles scale less than body text, as the system's do, so that a long word still fits on a line. */
export const MAX_SCALED_FONT_SIZE = 36;
/** For bars of fixed height, which the system's own apps also scale less. */
export const MAX_BAR_FONT_SCALE = 1.2;
