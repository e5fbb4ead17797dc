import { formatFieldValue, getFieldLabel } from '../../../domain/fieldFormat';
import { RECORD_KINDS } from '../../../domain/recordKinds';
import { useTranslation } from '../../../translations';
import { formatNumber } from '../../../utils/numbers';
import { hasValue } from '../../../utils/values';
import StatusBadge from '../../badges/statusBadge';
import KeyValueRow from '../../lists/keyValueRow';
import SummaryCard from '../summaryCard';

const TEST_STATUSES = { pass: 'pass', fail: 'fail', pending: 'test_pending' };

// The card's header shows these.
const HEADER_FIELD_NAMES = ['batchCode', 'productType', 'vehiclePlate', 'species'];

/** A record's values, for review and receipt. `children` are rows for its links. */
const RecordSummary = ({ record, onEdit, children }) => {
  const translation = useTranslation();
  const { t, locale } = translation;
  const { role, fields, quantityField } = RECORD_KINDS[record.kind];
  const kindName = t(`common.kinds.${record.kind}`);
  const name =
    record.batchCode ?? record.productType ?? record.vehiclePlate ?? record.pondName ?? record.code;
  const speciesName = record.species && t(`common.species.${record.species}`);
  const quantity = fields.find((field) => field.name === quantityField);
  const isSeedCount = quantity?.unit === 'seed';
  const rowFields = fields.filter(
    (field) =>
      field !== quantity &&
      field.type !== 'link' &&
      !HEADER_FIELD_NAMES.includes(field.name) &&
      hasValue(record[field.name]),
  );

  const renderValue = (field) =>
    field.name === 'testResult' ? (
      <StatusBadge status={TEST_STATUSES[record.testResult]} />
    ) : (
      formatFieldValue(field, record[field.name], translation)
    );

  return (
    <SummaryCard
      type={record.kind}
      tone={role}
      title={name ?? kindName}
      subtitle={speciesName ?? (name && kindName)}
      actionLabel={onEdit && t('common.actions.edit')}
      onAction={onEdit}
    >
      {children}
      {rowFields.map((field) => (
        <KeyValueRow key={field.name} label={getFieldLabel(field, t)} value={renderValue(field)} />
      ))}
      {record.photos.length > 0 && (
        <KeyValueRow label={t('forms.photos.title')} value={String(record.photos.length)} />
      )}
      {quantity && (
        <KeyValueRow
          isTotal
          label={isSeedCount ? t('forms.postLarvae') : getFieldLabel(quantity, t)}
          value={isSeedCount ? formatNumber(record[quantityField], locale) : renderValue(quantity)}
        />
      )}
    </SummaryCard>
  );
};

export default RecordSummary;
