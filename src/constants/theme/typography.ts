// PostScript names, which are also the file names, so both platforms resolve
// them. Select a weight by family: `fontWeight` makes Android use a system font.
export const FONTS = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const TYPOGRAPHY = {
  display: {fontFamily: FONTS.bold, fontSize: 52, lineHeight: 62},
  heading: {fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34},
  subheading: {fontFamily: FONTS.regular, fontSize: 19, lineHeight: 24},
  figure: {fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26},
  title: {fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22},
  button: {fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 20},
  input: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22},
  body: {fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20},
  bodyStrong: {fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20},
  label: {fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: FONTS.regular, fontSize: 12, lineHeight: 17},
  captionStrong: {fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 17},
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;
