import { StyleSheet } from 'react-native';
import { LABEL_MM, LINE_HEIGHT_RATIO } from './controller';

// The app's font is wider than the PDF's, so at this ratio both wrap at about the same words.
const FONT_RATIO = 0.9;

export const createPreviewStyles = (theme, label, pointsPerMm) => {
  const { colors, fonts, radius, shadow, spacing } = theme;
  const scaleFont = (sizeMm) => ({
    fontSize: sizeMm * pointsPerMm * FONT_RATIO,
    lineHeight: sizeMm * pointsPerMm * LINE_HEIGHT_RATIO,
  });
  return StyleSheet.create({
    backdrop: {
      alignItems: 'center',
      paddingVertical: spacing.xl,
      borderRadius: radius,
      backgroundColor: colors.surface,
    },
    label: {
      ...shadow,
      flexDirection: 'row',
      gap: LABEL_MM.padding * pointsPerMm,
      width: LABEL_MM.width * pointsPerMm,
      height: LABEL_MM.height * pointsPerMm,
      padding: LABEL_MM.padding * pointsPerMm,
      borderRadius: radius,
      backgroundColor: colors.white,
    },
    codeColumn: { alignItems: 'center' },
    textColumn: { flex: 1 },
    code: { ...scaleFont(LABEL_MM.codeFontSize), marginTop: 'auto', fontFamily: fonts.monospace },
    smallText: scaleFont(LABEL_MM.smallFontSize),
    product: scaleFont(label.product.fontSize),
    plant: { ...scaleFont(label.plant.fontSize), marginTop: pointsPerMm / 2, marginBottom: 'auto' },
    date: { flexDirection: 'row', justifyContent: 'space-between' },
  });
};
