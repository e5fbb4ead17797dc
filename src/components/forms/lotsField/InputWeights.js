import Scale from 'lucide-react-native/icons/scale';
import { useMemo, useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { sumKilograms } from '../../../domain/quantities';
import { createInputWeightField } from '../../../domain/recordValues';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { formatKg } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import LinkButton from '../../buttons/linkButton';
import Card from '../../cards/card';
import KeyValueRow from '../../lists/keyValueRow';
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

/** The weight taken from each of `lots`. Many lots stay collapsed while all are used whole. */
const InputWeights = ({ lots }) => {
  const { t, locale } = useTranslation();
  const styles = useStyles(createStyles);
  const { getValues } = useFormContext();
  const [isExpanded, setIsExpanded] = useState(false);
  const otherLots = lots.slice(MAX_EXPANDED_LOT_COUNT);
  const isUsedWhole = ({ id, availableKg }) => getValues('inputWeights')[id] === availableKg;
  if (!isExpanded && !lots.every(isUsedWhole)) setIsExpanded(true);

  const formatInputKg = (usedLots) =>
    formatKg(sumKilograms(usedLots.map(({ availableKg }) => availableKg)), locale);

  if (lots.length === 0) return null;
  if (otherLots.length > 0 && !isExpanded) {
    return (
      <Card tone='default' style={styles.preview}>
        {lots.slice(0, MAX_EXPANDED_LOT_COUNT).map((lot) => (
          <KeyValueRow key={lot.id} label={getLotTitle(lot, t)} value={formatInputKg([lot])} />
        ))}
        <KeyValueRow
          label={t('forms.lots.moreCount', { count: otherLots.length })}
          value={formatInputKg(otherLots)}
        />
        <LinkButton
          icon={Scale}
          label={t('forms.lots.adjustWeights')}
          onPress={() => setIsExpanded(true)}
          style={styles.adjust}
        />
      </Card>
    );
  }
  return (
    <Card tone='default' style={styles.weights}>
      {lots.map((lot) => (
        <InputWeightField key={lot.id} lot={lot} />
      ))}
    </Card>
  );
};

export default InputWeights;
