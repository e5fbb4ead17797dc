/** The server assigns a lot's code when it seals the lot. */
export const getLotTitle = (lot, t) => lot.code ?? t('forms.lots.unsealed');
