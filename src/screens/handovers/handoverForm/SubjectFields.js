import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import SummaryCard from '../../../components/cards/summaryCard';
import LotsField from '../../../components/forms/lotsField';
import useFormField from '../../../components/forms/useFormField';
import OptionCards from '../../../components/inputs/optionCards';
import KeyValueRow from '../../../components/lists/keyValueRow';
import { findBlockingCode } from '../../../domain/handovers';
import { parseNumber } from '../../../domain/numberInput';
import { sumKilograms } from '../../../domain/quantities';
import { useTranslation } from '../../../translations';
import { formatKg, formatNumber } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { BATCH_FIELD, listSelectedSubjects, LOTS_FIELD, QUANTITY_FIELD } from './controller';

export const BatchField = ({ batches }) => {
  const { t } = useTranslation();
  const { value, setValue, errorText, containerRef } = useFormField(BATCH_FIELD);

  const createOption = (batch) => {
    const blockingCode = findBlockingCode(batch);
    const availability = joinDetails(
      t('handovers.form.available', { count: batch.availableQty }),
      batch.testResult === 'pending' && t('handovers.testResults.pending'),
    );
    return {
      value: batch.id,
      type: 'hatchery',
      title: batch.batchCode,
      description: blockingCode ? t(`errors.${blockingCode}`) : availability,
      isDisabled: Boolean(blockingCode),
    };
  };

  return (
    <View ref={containerRef} collapsable={false}>
      <OptionCards
        label={t('common.kinds.seed_batch')}
        options={batches.map(createOption)}
        value={value}
        onChange={setValue}
        error={errorText}
      />
    </View>
  );
};

/** What the selected batch will have left after the typed quantity. */
export const BatchRemainder = ({ batches }) => {
  const { t, locale } = useTranslation();
  const [seedBatchId, sentQtyText] = useWatch({ name: [BATCH_FIELD.name, QUANTITY_FIELD.name] });
  const [batch] = listSelectedSubjects({ seedBatchId }, batches);
  const sentQty = Math.max(parseNumber(sentQtyText, QUANTITY_FIELD).value ?? 0, 0);
  if (!batch || sentQty > batch.availableQty) return null;
  return (
    <KeyValueRow
      label={t('handovers.form.remainder')}
      value={formatNumber(batch.availableQty - sentQty, locale)}
    />
  );
};

export const LotSelection = ({ lots }) => {
  const { t, locale } = useTranslation();
  const selectedLots = listSelectedSubjects({ lotIds: useWatch({ name: LOTS_FIELD.name }) }, lots);
  const totalKg = sumKilograms(selectedLots.map((lot) => lot.availableKg));
  return (
    <>
      <LotsField field={LOTS_FIELD} sources={lots} label={t('handovers.form.lots')} />
      {selectedLots.length > 0 && (
        <SummaryCard>
          <KeyValueRow label={t('handovers.form.totalWeight')} value={formatKg(totalKg, locale)} />
        </SummaryCard>
      )}
    </>
  );
};
