import { useEffect, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import AppText from '../../../components/text/appText';
import { getYieldPercent, sumKilograms } from '../../../domain/quantities';
import { getInputKg } from '../../../domain/recordRules';
import { validateRecord } from '../../../domain/recordValues';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { formatKg, formatPercent } from '../../../utils/numbers';
import { createStyles } from './styles';

/** Keeps a buyer lot's `weightKg` equal to `inputKg` until the user types another weight. */
const useDefaultWeight = (inputKg) => {
  const { getValues, setValue } = useFormContext();
  const previousInputKg = useRef(inputKg);
  useEffect(() => {
    if (inputKg === null) return;
    if (['', previousInputKg.current].includes(getValues('weightKg'))) {
      setValue('weightKg', inputKg);
    }
    previousInputKg.current = inputKg;
  }, [getValues, inputKg, setValue]);
};

/** The running total of the inputs, with a product's yield or a buyer lot's loss. */
const InputTotals = ({ kind, stock }) => {
  const { t, locale } = useTranslation();
  const styles = useStyles(createStyles);
  const { inputKg, netKg, weightKg } = useWatch({
    compute: (formValues) => {
      const { values } = validateRecord(kind, formValues, stock);
      return { inputKg: getInputKg(values), netKg: values.netKg, weightKg: values.weightKg };
    },
  });
  useDefaultWeight(inputKg);

  if (inputKg === null) return null;
  const lossKg = weightKg ? sumKilograms([inputKg, -weightKg]) : 0;
  return (
    <View style={styles.totals}>
      <AppText variant='label'>
        {t('forms.totals.input', { weight: formatKg(inputKg, locale) })}
      </AppText>
      {netKg > 0 && (
        <AppText variant='label' color='link'>
          {t('forms.totals.yield', {
            percent: formatPercent(getYieldPercent(netKg, inputKg), locale),
          })}
        </AppText>
      )}
      {lossKg > 0 && (
        <AppText variant='label' color='warning'>
          {t('forms.totals.loss', { weight: formatKg(lossKg, locale) })}
        </AppText>
      )}
    </View>
  );
};

export default InputTotals;
