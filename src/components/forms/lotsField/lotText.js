import { formatShortDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

/** The server assigns a lot's code when it seals the lot. */
export const getLotTitle = (lot, t) => lot.code ?? t('forms.lots.unsealed');

export const getLotSubtitle = (lot, locale) =>
  joinDetails(lot.facilityName, lot.harvestedOn && formatShortDate(lot.harvestedOn, locale));
