export default {
  title: 'Print labels',
  language: 'Label language',
  paper: 'Paper',
  formats: {
    sheet: { title: 'A4 sheet', description: '36 labels. Print at actual size' },
    single: { title: 'Single label', description: '50 × 30 mm, for a label printer' },
  },
  share: 'Share or print PDF',
  unreleasedTitle: 'Not released yet.',
  unreleasedMessage: 'You can print now, but customers find nothing until you release this lot.',
  noCodeTitle: 'No trace code yet',
  noCodeMessage: 'A product lot gets its code when it is sealed.',
  print: { caption: 'Trace on Gốc Tôm', packedOn: 'Packed', expiresOn: 'Use by' },
};
