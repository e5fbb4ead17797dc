import Scale from 'lucide-react-native/icons/scale';
import { useMemo, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { createInputWeightField } from '../../../domain/recordValues';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { formatKg } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import LinkButton from '../../buttons/linkButton';
import FormField from '../formField';
import { getLotTitle } from './lotText';
import { createStyles } from './styles';

const MAX_EXPANDED_LOT_COUNT = 3;

const InputWeightField = ({ lot }) => {
  const { t, locale } = useTranslation();
  const field = useMemo(() => createInputWeightField(lot.id), [lot.id]);
  const availableText = t('forms.lots.available', { weight: formatKg(lot.availableKg, locale) });
  return (
    <FormField
      field={field}
      label={t('forms.lots.weightFrom', { code: getLotTitle(lot, t) })}
      hint={joinDetails(availableText, lot.facilityName)}
      enterKeyHint='done'
    />
  );
};

/** The weight taken from each of `lots`. Many lots are usually used whole, so they start collapsed. */
const InputWeights = ({ lots }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { errors } = useFormState({ name: 'inputWeights' });
  const [isExpanded, setIsExpanded] = useState(false);
  if (errors.inputWeights && !isExpanded) setIsExpanded(true);

  if (lots.length === 0) return null;
  if (lots.length > MAX_EXPANDED_LOT_COUNT && !isExpanded) {
    return (
      <LinkButton
        icon={Scale}
        label={t('forms.lots.adjustWeights')}
        onPress={() => setIsExpanded(true)}
        style={styles.adjust}
      />
    );
  }
  return (
    <View style={styles.weights}>
      {lots.map((lot) => (
        <InputWeightField key={lot.id} lot={lot} />
      ))}
    </View>
  );
};

export default InputWeights;
