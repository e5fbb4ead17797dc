import encodeQR from 'qr';
import { LABEL_MM, LINE_HEIGHT_RATIO, PAPER_FORMATS } from './controller';

const escapeHtml = (text) => text.replace(/[&<>"']/g, (symbol) => `&#${symbol.charCodeAt(0)};`);

// Android's WebView raises any font below 8 px (2.1 mm) to that size, so a label is laid out
// LAYOUT_SCALE times larger and scaled down.
const LAYOUT_SCALE = 4;

const toLength = (millimeters) => `${millimeters * LAYOUT_SCALE}mm`;

const buildTextRule = ({ fontSize, lineCount }) =>
  `font-size: ${toLength(fontSize)}; -webkit-line-clamp: ${lineCount};`;

// iOS prints 6.7% too large unless the content is as wide as the page, so `body` has that width.
const buildStyleSheet = (label, { pageSize, columnCount, rowCount }) => `
  @page { size: ${pageSize.widthMm}mm ${pageSize.heightMm}mm; margin: 0; }
  * { box-sizing: border-box; margin: 0; }
  body {
    display: grid;
    grid-template-columns: repeat(${columnCount}, ${LABEL_MM.width}mm);
    justify-content: center;
    width: ${pageSize.widthMm}mm;
    padding-top: ${(pageSize.heightMm - rowCount * LABEL_MM.height) / 2}mm;
    font-family: Roboto, Helvetica, Arial, sans-serif;
    line-height: ${LINE_HEIGHT_RATIO};
    -webkit-text-size-adjust: none;
  }
  .cell {
    height: ${LABEL_MM.height}mm;
    overflow: hidden;
    contain: strict;
    outline: ${rowCount > 1 ? '0.1mm solid gainsboro' : 'none'};
  }
  .label {
    display: grid;
    grid-template-columns: ${toLength(LABEL_MM.qrSize)} minmax(0, 1fr);
    gap: ${toLength(LABEL_MM.padding)};
    width: ${toLength(LABEL_MM.width)};
    height: ${toLength(LABEL_MM.height)};
    padding: ${toLength(LABEL_MM.padding)};
    font-size: ${toLength(LABEL_MM.smallFontSize)};
    transform: scale(${1 / LAYOUT_SCALE});
    transform-origin: 0 0;
  }
  .column { display: flex; flex-direction: column; }
  .code, .caption { align-self: center; white-space: nowrap; }
  .code { margin-top: auto; font: bold ${toLength(LABEL_MM.codeFontSize)}/1.2 Menlo, monospace; }
  .product, .plant {
    display: -webkit-box;
    -webkit-box-orient: vertical;
    overflow: hidden;
    overflow-wrap: break-word;
  }
  .product { font-weight: bold; ${buildTextRule(label.product)} }
  .plant { margin: 0.25em 0 auto; ${buildTextRule(label.plant)} }
  .date { display: flex; justify-content: space-between; }`;

const buildLabelMarkup = ({ traceUrl, code, caption, product, plant, dates }) => `
  <div class="cell"><div class="label">
    <div class="column">
      ${encodeQR(traceUrl, 'svg', { ecc: 'medium', border: 1 })}
      <p class="code">${escapeHtml(code)}</p>
      <p class="caption">${caption}</p>
    </div>
    <div class="column">
      <p class="product">${escapeHtml(product.text)}</p>
      <p class="plant">${escapeHtml(plant.text)}</p>
      ${dates.map(({ name, value }) => `<p class="date">${name} <b>${value}</b></p>`).join('')}
    </div>
  </div></div>`;

/** Returns one HTML page filled with `label`. `formatName` is a key of PAPER_FORMATS. */
export const buildLabelDocument = (label, formatName) => {
  const format = PAPER_FORMATS[formatName];
  return `<!DOCTYPE html>
<html lang="${label.locale}">
<head>
<meta charset="utf-8">
<title>${escapeHtml(label.code)}</title>
<style>${buildStyleSheet(label, format)}</style>
</head>
<body>${buildLabelMarkup(label).repeat(format.columnCount * format.rowCount)}</body>
</html>`;
};
