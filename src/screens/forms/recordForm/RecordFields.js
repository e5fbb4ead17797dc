import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';

import CycleField from '../../../components/forms/cycleField';
import FieldList from '../../../components/forms/fieldList';
import LotsField from '../../../components/forms/lotsField';
import PondField from '../../../components/forms/pondField';
import SeedBatchField from '../../../components/forms/seedBatchField';
import { getFormFields } from '../../../domain/recordValues';
import { listSources } from '../../../domain/sources';
import useDevice from '../../../hooks/useDevice';

const SOURCE_FIELDS = { seedBalances: SeedBatchField, cycles: CycleField, lots: LotsField };

/** Draws the links of a record of `kind`, then its own fields. */
const RecordFields = ({ kind, stock }) => {
  const navigation = useNavigation();
  const { DatePicker } = useDevice();
  const fields = getFormFields(kind);
  const ownFields = useMemo(() => fields.filter(({ source }) => !source), [fields]);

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
      <FieldList fields={ownFields} DatePicker={DatePicker} />
    </>
  );
};

export default memo(RecordFields);
