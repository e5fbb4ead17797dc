import { FormProvider, useForm } from 'react-hook-form';

import Button from '../../../components/buttons/button';
import FieldList from '../../../components/forms/fieldList';
import { checkPeriodRules, PERIOD_FIELDS } from '../../../domain/oversight';
import { createResolver } from '../../../domain/validation';
import useDevice from '../../../hooks/useDevice';
import { useTranslation } from '../../../translations';

const resolver = createResolver(PERIOD_FIELDS, checkPeriodRules);

const PeriodForm = ({ period, onApply }) => {
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const form = useForm({ defaultValues: period, resolver });
  return (
    <FormProvider {...form}>
      <FieldList fields={PERIOD_FIELDS} DatePicker={DatePicker} />
      <Button
        variant='secondary'
        label={t('reports.balance.apply')}
        onPress={form.handleSubmit((values) => onApply(values))}
      />
    </FormProvider>
  );
};

export default PeriodForm;
