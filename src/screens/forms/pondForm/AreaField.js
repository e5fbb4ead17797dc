import { useFormContext, useWatch } from 'react-hook-form';

import Button from '../../../components/buttons/button';
import FormField from '../../../components/forms/formField';
import { formatFieldValue } from '../../../domain/fieldFormat';
import { parseNumber } from '../../../domain/numberInput';
import { formatHectares, isAreaInHectares, SQUARE_METERS_PER_HECTARE } from '../../../domain/ponds';
import { findField } from '../../../domain/recordKinds';
import { useTranslation } from '../../../translations';

const ConversionButton = ({ hectares }) => {
  const translation = useTranslation();
  const { setValue } = useFormContext();
  const areaM2 = Math.round(hectares * SQUARE_METERS_PER_HECTARE);
  return (
    <Button
      variant='secondary'
      label={translation.t('forms.ponds.convertArea', {
        hectares: formatHectares(areaM2, translation.locale),
        area: formatFieldValue('areaM2', areaM2, translation),
      })}
      onPress={() => setValue('areaM2', areaM2, { shouldDirty: true, shouldValidate: true })}
    />
  );
};

/** Farmers think in hectares, so the field converts in both directions. */
const AreaField = () => {
  const { t, locale } = useTranslation();
  const text = useWatch({ name: 'areaM2' });
  const area = parseNumber(text).value ?? parseNumber(text, { decimals: 2 }).value;
  const hint = area > 0 ? `= ${formatHectares(area, locale)}` : t('forms.ponds.areaHint');
  return (
    <>
      <FormField field={findField('areaM2')} hint={hint} enterKeyHint='done' />
      {isAreaInHectares(area) && <ConversionButton hectares={area} />}
    </>
  );
};

export default AreaField;
