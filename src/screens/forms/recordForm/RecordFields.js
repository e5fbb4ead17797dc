import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useWatch } from 'react-hook-form';

import CycleField from '../../../components/forms/cycleField';
import FieldList from '../../../components/forms/fieldList';
import LotsField from '../../../components/forms/lotsField';
import PondField from '../../../components/forms/pondField';
import SeedBatchField from '../../../components/forms/seedBatchField';
import { formatMaximum } from '../../../domain/fieldFormat';
import { RECORD_KINDS } from '../../../domain/recordKinds';
import { getFormFields } from '../../../domain/recordValues';
import { listSources } from '../../../domain/sources';
import useDevice from '../../../hooks/useDevice';
import { useTranslation } from '../../../translations';
import { getQuantityLimit } from './controller';

const SOURCE_FIELDS = { seedBalances: SeedBatchField, cycles: CycleField, lots: LotsField };

const OwnFields = ({ kind, stock }) => {
  const translation = useTranslation();
  const { DatePicker } = useDevice();
  const { quantityField } = RECORD_KINDS[kind];
  const limit = useWatch({ compute: (formValues) => getQuantityLimit(kind, formValues, stock) });
  return (
    <FieldList
      fields={getFormFields(kind).filter(({ source }) => !source)}
      hints={limit ? { [quantityField]: formatMaximum(quantityField, limit, translation) } : {}}
      DatePicker={DatePicker}
    />
  );
};

/** Draws the links of a record of `kind`, then its own fields. */
const RecordFields = ({ kind, stock }) => {
  const navigation = useNavigation();
  const fields = getFormFields(kind);

  const renderLink = (field) => {
    if (field.source === 'ponds') {
      const addPond = () => navigation.push('PondForm', {});
      return <PondField key={field.name} field={field} ponds={stock.ponds} onAddPond={addPond} />;
    }
    const SourceField = SOURCE_FIELDS[field.source];
    return <SourceField key={field.name} field={field} sources={listSources(kind, stock)} />;
  };

  return (
    <>
      {fields.filter(({ source }) => source).map(renderLink)}
      <OwnFields kind={kind} stock={stock} />
    </>
  );
};

export default memo(RecordFields);
