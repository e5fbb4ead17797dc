import { useNavigation } from '@react-navigation/native';

import Button from '../../../components/buttons/button';
import KeyValueRow from '../../../components/lists/keyValueRow';
import { findBlockingCode } from '../../../domain/handovers';
import useHandovers from '../../../hooks/useHandovers';
import useStock from '../../../hooks/useStock';
import { useTranslation } from '../../../translations';
import { formatNumber } from '../../../utils/numbers';

const DoneButton = ({ variant }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant={variant}
      label={t('common.actions.done')}
      onPress={() => navigation.goBack()}
    />
  );
};

/** Leads a hatchery on to the next farm while the batch has seed left. */
export const SenderFooter = ({ handover }) => {
  const { t, locale } = useTranslation();
  const navigation = useNavigation();
  const { subjectType, subjectId } = handover;
  const batch = useStock().data?.seedBatches.find(({ id }) => id === subjectId);
  if (!batch || findBlockingCode(batch)) return <DoneButton />;
  return (
    <>
      <KeyValueRow
        label={t('handovers.batchRemainder')}
        value={formatNumber(batch.availableQty, locale)}
      />
      <Button
        label={t('handovers.nextFarm')}
        onPress={() => navigation.replace('HandoverForm', { subjectType, subjectId })}
      />
      <DoneButton variant='secondary' />
    </>
  );
};

/** Leads a receiver on to the next open handover. */
export const ReceiverFooter = ({ handover }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: openHandovers = [] } = useHandovers('openHandovers');
  const otherHandovers = openHandovers.filter(({ id }) => id !== handover.id);
  if (otherHandovers.length === 0) return <DoneButton />;
  return (
    <>
      <Button
        label={t('handovers.nextHandover', { count: otherHandovers.length })}
        onPress={() => navigation.replace('HandoverDetail', { handoverId: otherHandovers[0].id })}
      />
      <DoneButton variant='secondary' />
    </>
  );
};
