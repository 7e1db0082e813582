export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const radius = { sm: 8, md: 14, button: 18, card: 20, sheet: 28, full: 999 } as const;

export const sizes = { touchTarget: 44, button: 54, ridingButton: 64, icon: 22, smallIcon: 16 } as const;

export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.45;

/** PostScript names, by which iOS finds the bundled fonts. */
export const fonts = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  title: 'Fraunces-SemiBold',
} as const;

/** `maxScale` limits Dynamic Type: text that is already large grows less than body text. */
export const typography = {
  hero: { fontFamily: fonts.title, fontSize: 38, lineHeight: 44, maxScale: 1.2 },
  display: { fontFamily: fonts.title, fontSize: 32, lineHeight: 40, maxScale: 1.25 },
  heading: { fontFamily: fonts.title, fontSize: 26, lineHeight: 33, maxScale: 1.4 },
  title: { fontFamily: fonts.title, fontSize: 21, lineHeight: 27, maxScale: 1.6 },
  headline: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22, maxScale: 2 },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24, maxScale: 2 },
  label: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20, maxScale: 2 },
  detail: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21, maxScale: 2 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18, maxScale: 2 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, maxScale: 2 },
  axis: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 14, maxScale: 1.2 },
  tab: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14, maxScale: 1.1 },
  figureSmall: { fontFamily: fonts.semibold, fontSize: 21, lineHeight: 26, maxScale: 1.4 },
  figure: { fontFamily: fonts.semibold, fontSize: 27, lineHeight: 33, maxScale: 1.25 },
  figureLarge: { fontFamily: fonts.semibold, fontSize: 40, lineHeight: 48, maxScale: 1.15 },
  timer: { fontFamily: fonts.semibold, fontSize: 56, lineHeight: 64, maxScale: 1 },
} as const;

export type TextVariant = keyof typeof typography;
