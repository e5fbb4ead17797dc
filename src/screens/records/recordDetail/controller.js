import { getRecordStatus } from '../../../components/lists/recordRow/recordText';
import { formatFieldValue, getFieldLabel } from '../../../domain/fieldFormat';
import { RECORD_KINDS } from '../../../domain/recordKinds';
import { getToday } from '../../../utils/dates';
import { formatKg } from '../../../utils/numbers';
import { hasValue } from '../../../utils/values';
import { listHistoryEntries } from './history/controller';

const HEADING_FIELDS = {
  seed_batch: 'batchCode',
  farm_cycle: 'pondName',
  pond_log: 'pondName',
  harvest_lot: 'code',
  buyer_lot: 'code',
  trip: 'vehiclePlate',
  product_lot: 'productType',
};

export const getHeading = (record) => record[HEADING_FIELDS[record.kind]];

export const isCommitted = ({ hash, localState }) => Boolean(hash) || localState === 'waiting';

/** Returns the statuses of the header's badges. Corrected implies Sealed, so it replaces it. */
export const listBadgeStatuses = (record) => {
  const status = getRecordStatus(record);
  const isCorrected = record.events?.some(({ action }) => action === 'correct');
  return [
    record.badge,
    !(isCorrected && status === 'sealed') && status,
    isCorrected && 'corrected',
    record.hash && record.expiresOn < getToday() && 'expired',
  ].filter(Boolean);
};

/**
 * Returns `{ label, value, previousValue }` for the fields of the record's kind. `previousValue` is
 * what the field's latest correction replaced.
 */
export const listFieldRows = (record, translation) => {
  const corrections = listHistoryEntries(record)
    .filter(({ action }) => action === 'correct')
    .flatMap(({ changes }) => changes);

  return RECORD_KINDS[record.kind].fields
    .filter(({ name, type }) => type !== 'link' && name !== HEADING_FIELDS[record.kind])
    .filter(({ name, required }) => required || hasValue(record[name]))
    .map((field) => {
      const { oldValue } = corrections.find((change) => change.field === field) ?? {};
      return {
        label: getFieldLabel(field, translation.t),
        value: formatFieldValue(field, record[field.name], translation),
        previousValue: hasValue(oldValue) ? formatFieldValue(field, oldValue, translation) : null,
      };
    });
};

/** Returns `{ label, value }` for what the server derives, as the facility `viewerId` sees it. */
export const listDerivedRows = (record, viewerId, translation) => {
  const { t, locale } = translation;
  const { kind, facility, holder, amount, availableQty } = record;
  const formatOptional = (name, value) =>
    hasValue(value) && formatFieldValue(name, value, translation);
  const isSeedBatch = kind === 'seed_batch';
  const isPartlyUsed = !isSeedBatch && availableQty > 0 && availableQty < amount;
  const isHeldByThirdParty = holder && ![viewerId, facility.id].includes(holder.id);

  return [
    [t('records.detail.available'), isPartlyUsed && formatKg(availableQty, locale)],
    [t('records.detail.harvested'), record.harvestKg && formatKg(record.harvestKg, locale)],
    [t('fields.labels.species'), !isSeedBatch && formatOptional('species', record.species)],
    [t('fields.labels.pondId'), kind === 'harvest_lot' && record.pondName],
    [t('fields.labels.areaM2'), formatOptional('areaM2', record.pondAreaM2)],
    [
      t('fields.labels.mangroveCoverPct'),
      formatOptional('mangroveCoverPct', record.mangroveCoverPct),
    ],
    [t('records.detail.author'), facility.id !== viewerId && facility.name],
    [t('records.detail.holder'), isHeldByThirdParty && holder.name],
  ]
    .filter(([, value]) => value)
    .map(([label, value]) => ({ label, value }));
};

/**
 * Returns the `{ availableQty, totalQty }` of a sealed seed batch: of what a farm received, or else
 * of the whole batch. Returns null when the facility `viewer` never held any of it.
 */
export const getSeedBalance = ({ kind, hash, quantity, availableQty, handovers = [] }, viewer) => {
  if (kind !== 'seed_batch' || !hash || !hasValue(availableQty)) return null;
  if (['hatchery', 'agency'].includes(viewer.role)) return { availableQty, totalQty: quantity };
  const totalQty = handovers
    .filter(({ toFacilityId }) => toFacilityId === viewer.id)
    .reduce((sum, { receivedQty }) => sum + (receivedQty ?? 0), 0);
  return totalQty > 0 ? { availableQty, totalQty } : null;
};
