import { View } from 'react-native';

import { useTranslation } from '../../../translations';
import { formatNumber } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import OptionCards from '../../inputs/optionCards';
import FieldLabel from '../fieldLabel';
import useFormField from '../useFormField';

const SeedBatchField = ({ field, sources }) => {
  const { t, locale } = useTranslation();
  const { value, setValue, errorText, containerRef } = useFormField(field);
  const label = t('fields.labels.seedBatchId');
  const options = sources.map((balance) => ({
    value: balance.id,
    title: balance.batchCode,
    description: joinDetails(
      balance.hatcheryName,
      balance.testResult !== 'pass' && t(`handovers.testResults.${balance.testResult}`),
    ),
    trailing: t('records.remainder', { quantity: formatNumber(balance.availableQty, locale) }),
  }));
  return (
    <View ref={containerRef} collapsable={false}>
      <FieldLabel isRequired label={label} hasError={errorText} />
      <OptionCards
        isLabelHidden
        label={label}
        options={options}
        value={value}
        error={errorText}
        onChange={setValue}
      />
    </View>
  );
};

export default SeedBatchField;
