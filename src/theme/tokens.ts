/** The source of every colour, size and font. tailwind.config.js turns these into classes. */
export const colors = {
  brand: { DEFAULT: '#C2410C', tint: '#FEF0E8' },
  navy: { DEFAULT: '#12294B', tint: '#E6EBF2' },
  success: { DEFAULT: '#15733F', tint: '#DFF3E6' },
  warning: { DEFAULT: '#8A5A00', tint: '#FDF0D5' },
  danger: { DEFAULT: '#B91C1C', tint: '#FBE3E3' },
  page: '#F2F3F5',
  card: '#FFFFFF',
  divider: '#E3E6EB',
  primary: '#14213A',
  secondary: '#5B6577',
} as const;

/** The colours of text and icons. */
export const foregroundColors = {
  primary: colors.primary,
  secondary: colors.secondary,
  inverse: colors.card,
  brand: colors.brand.DEFAULT,
  navy: colors.navy.DEFAULT,
  success: colors.success.DEFAULT,
  warning: colors.warning.DEFAULT,
  danger: colors.danger.DEFAULT,
} as const;
export type ForegroundColor = keyof typeof foregroundColors;

export const sizes = { screen: 20, control: 52, touch: 44 } as const;
export const radii = { tile: 14, field: 16, card: 20, sheet: 24 } as const;
export const floatingShadow = { boxShadow: '0 6px 20px rgba(18, 41, 75, 0.16)' } as const;

/** React Native selects a custom font's weight by family name. */
export const fonts = {
  regular: 'Mulish-Regular',
  bold: 'Mulish-Bold',
  extraBold: 'Mulish-ExtraBold',
} as const;

export const textStyles = {
  title: { fontSize: 28, lineHeight: 36, fontFamily: fonts.extraBold },
  figure: { fontSize: 24, lineHeight: 32, fontFamily: fonts.extraBold },
  subtitle: { fontSize: 20, lineHeight: 26, fontFamily: fonts.extraBold },
  heading: { fontSize: 17, lineHeight: 22, fontFamily: fonts.bold },
  body: { fontSize: 15, lineHeight: 21, fontFamily: fonts.regular },
  bodyBold: { fontSize: 15, lineHeight: 21, fontFamily: fonts.bold },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: fonts.regular },
  label: { fontSize: 13, lineHeight: 18, fontFamily: fonts.bold },
  badge: { fontSize: 12, lineHeight: 16, fontFamily: fonts.bold },
  tab: { fontSize: 11, lineHeight: 14, fontFamily: fonts.bold },
} as const;
export type TextVariant = keyof typeof textStyles;
