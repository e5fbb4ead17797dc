import { formatPublicValue, getRecordTitle } from '../../../domain/eventFormat';
import { joinDetails } from '../../../utils/text';

const SUMMARY_FIELDS = [
  'quantity',
  'stockedQty',
  'salinityPpt',
  'weightKg',
  'tempC',
  'netKg',
  'scheme',
];

/** Names a commit by its record, and any other event by its action. */
export const getEventTitle = (event, t) => {
  const { action, kind, label } = event;
  if (action === null || action === 'commit') return getRecordTitle(event, t);
  return joinDetails(t(`common.eventActions.${action}`), kind !== 'facility' && label);
};

export const getEventSummary = ({ facilityName, fields }, translation) => {
  const summary = fields.find(({ field }) => SUMMARY_FIELDS.includes(field));
  return joinDetails(
    facilityName,
    summary && formatPublicValue(summary.field, summary.value, translation),
  );
};

/** An intact stage with several facilities opens on them; any other stage opens on its events. */
export const getInitialSection = ({ badge, facilityCount }) =>
  badge === 'verified' && facilityCount > 1 ? 'sites' : 'events';
