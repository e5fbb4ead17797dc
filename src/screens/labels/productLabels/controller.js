import { createTranslator } from '../../../translations';
import { formatDate } from '../../../utils/dates';
import { formatTraceCode } from '../../../utils/text';

/** The label's measures in millimetres, shared by the preview and the PDF. */
export const LABEL_MM = {
  width: 50,
  height: 30,
  padding: 2,
  qrSize: 20,
  codeFontSize: 2.7,
  smallFontSize: 1.9,
};
export const LINE_HEIGHT_RATIO = 1.25;

export const PAPER_FORMATS = {
  sheet: { pageSize: { widthMm: 210, heightMm: 297 }, columnCount: 4, rowCount: 9 },
  single: {
    pageSize: { widthMm: LABEL_MM.width, heightMm: LABEL_MM.height },
    columnCount: 1,
    rowCount: 1,
  },
};

// A longer name gets a smaller font and more lines in the same height; the last line is ellipsized.
const PRODUCT_TEXT_SIZES = [
  { maxLength: 30, fontSize: 2.9, lineCount: 3 },
  { maxLength: 60, fontSize: 2.25, lineCount: 4 },
  { maxLength: 95, fontSize: 1.8, lineCount: 5 },
  { maxLength: Infinity, fontSize: 1.5, lineCount: 6 },
];
const PLANT_TEXT_SIZES = [
  { maxLength: 45, fontSize: 2.1, lineCount: 3 },
  { maxLength: 80, fontSize: 1.75, lineCount: 4 },
  { maxLength: Infinity, fontSize: 1.5, lineCount: 5 },
];

const fitText = (text, sizes) => {
  const { fontSize, lineCount } = sizes.find(({ maxLength }) => text.length <= maxLength);
  return { text, fontSize, lineCount };
};

/** Returns the content of the label of a sealed product lot, in `locale`. */
export const buildLabel = (record, locale) => {
  const t = createTranslator(locale);
  return {
    locale,
    traceUrl: record.traceUrl,
    code: formatTraceCode(record.traceCode),
    caption: t('labels.print.caption'),
    product: fitText(record.productType, PRODUCT_TEXT_SIZES),
    plant: fitText(record.facility.name, PLANT_TEXT_SIZES),
    dates: ['packedOn', 'expiresOn'].map((field) => ({
      name: t(`labels.print.${field}`),
      value: formatDate(record[field], locale),
    })),
  };
};
