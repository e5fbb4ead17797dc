import { formatFieldValue } from '../../../domain/fieldFormat';
import { formatNumber } from '../../../utils/numbers';
import { formatTraceCode } from '../../../utils/text';
import { hasValue } from '../../../utils/values';
import { getEventAmount } from '../eventRow/eventText';

const formatOptionalField = (name, record, translation) =>
  hasValue(record[name]) ? formatFieldValue(name, record[name], translation) : undefined;

const describeSeedBatch = (record, translation) => {
  const { t, locale } = translation;
  const { code, counterpart, amount, availableQty } = record;
  const isReceived = counterpart?.role === 'hatchery';
  const isPartlyUsed = availableQty > 0 && availableQty < amount;
  const quantity = formatNumber(availableQty ?? 0, locale);
  return {
    title: code,
    subtitle: isReceived ? counterpart.name : formatOptionalField('species', record, translation),
    value: isReceived || isPartlyUsed ? t('records.remainder', { quantity }) : undefined,
  };
};

const describeLot = ({ code, counterpart, pondName, inputs }, { t }) => {
  const inputsText = inputs?.length ? t('records.fromLots', { count: inputs.length }) : undefined;
  return { title: code, subtitle: counterpart?.name ?? pondName ?? inputsText };
};

const DESCRIBERS = {
  seed_batch: describeSeedBatch,
  farm_cycle: ({ pondName }) => ({ subtitle: pondName }),
  pond_log: (record, translation) => ({
    subtitle: record.pondName,
    value: formatOptionalField('salinityPpt', record, translation),
  }),
  harvest_lot: describeLot,
  buyer_lot: describeLot,
  trip: (record, translation) => ({
    title: record.vehiclePlate,
    subtitle: record.code,
    value: formatOptionalField('tempC', record, translation),
  }),
  product_lot: ({ productType, traceCode }) => ({
    title: productType,
    subtitle: traceCode && formatTraceCode(traceCode),
  }),
};

/** Returns the `{ title, subtitle, value }` of a record's row. A draft may lack any field. */
export const describeRecord = (record, translation) => {
  const { title, subtitle, value } = DESCRIBERS[record.kind](record, translation);
  return {
    title: title ?? translation.t(`common.kinds.${record.kind}`),
    subtitle,
    value: value ?? getEventAmount(record, translation.locale),
  };
};

/** Returns the one status that matters most: the phone's own state, a recall, or the server's. */
export const getRecordStatus = ({ localState, isRecalled, status }) =>
  localState ?? (isRecalled ? 'recalled' : status);
