import { Platform } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32, gutter: 20 };

export const radius = 6;

export const sizes = { control: 55, touchTarget: 48, avatar: 46 };

export const MAX_FONT_SCALE = 2;

// Each weight is its own family: Android resolves a font by file name and iOS by PostScript name.
// Combining one of them with fontWeight makes Android fall back to the system font.
export const fonts = {
  regular: 'BeVietnamPro-Regular',
  semiBold: 'BeVietnamPro-SemiBold',
  bold: 'BeVietnamPro-Bold',
  monospace: Platform.select({ ios: 'Menlo', default: 'monospace' }),
};

// Line heights leave room for stacked Vietnamese diacritics, as in "Ẩ".
export const typography = {
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 22 },
  rowTitle: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 23 },
  input: { fontFamily: fonts.regular, fontSize: 18, lineHeight: 28 },
  title: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 33 },
  display: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 50 },
  hash: { fontFamily: fonts.monospace, fontSize: 13, lineHeight: 22 },
};
