import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';

import Button from '../../../components/buttons/button';
import FormField from '../../../components/forms/formField';
import FormScreen from '../../../components/forms/formScreen';
import { TYPE_ICONS } from '../../../components/icons/typeIcons';
import LastUpdated from '../../../components/states/lastUpdated';
import { RECEIVER_ROLES } from '../../../domain/handovers';
import { createResolver } from '../../../domain/validation';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useOutbox from '../../../hooks/useOutbox';
import useSession from '../../../hooks/useSession';
import { useTranslation } from '../../../translations';
import ApprovalNotice from '../ApprovalNotice';
import { buildHandovers, checkStock, FIELDS, getDefaultValues, QUANTITY_FIELD } from './controller';
import ReceiverField from './ReceiverField';
import SendConfirmation from './SendConfirmation';
import { BatchField, BatchRemainder, LotSelection } from './SubjectFields';

const SendForm = ({ subjectType, subjectId, subjects, stock, header }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { facility } = useSession();
  const { sendHandovers } = useOutbox();
  const [handovers, setHandovers] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const { partners } = stock.data;
  const form = useForm({
    defaultValues: getDefaultValues({ subjectType, subjectId }, subjects, partners),
    resolver: createResolver(FIELDS[subjectType], (values) =>
      checkStock(subjectType, values, subjects),
    ),
  });

  const openConfirmation = form.handleSubmit((values) => {
    const newHandovers = buildHandovers(subjectType, values, subjects, facility);
    setHandovers(newHandovers.map((handover) => ({ ...handover, id: createUuid() })));
    setIsConfirming(true);
  });

  const submission = useAsyncAction(async () => {
    await sendHandovers(handovers);
    setIsConfirming(false);
    if (handovers.length > 1) navigation.popTo('HandoverInbox', { direction: 'sent' });
    else navigation.replace('HandoverDetail', { handoverId: handovers[0].id });
  });

  const footer = (
    <>
      {subjectType === 'seed' && <BatchRemainder batches={subjects} />}
      <Button
        icon={TYPE_ICONS.handover}
        label={t('handovers.handOver')}
        isDisabled={facility.status !== 'approved'}
        onPress={openConfirmation}
      />
    </>
  );

  return (
    <FormScreen form={form} header={header} footer={footer}>
      <ApprovalNotice facility={facility} />
      {subjectType === 'seed' ? (
        <BatchField batches={subjects} />
      ) : (
        <LotSelection lots={subjects} />
      )}
      {subjectType === 'seed' && (
        <FormField field={QUANTITY_FIELD} label={t('handovers.form.quantity')} />
      )}
      <ReceiverField partners={partners} roles={RECEIVER_ROLES[facility.role]} />
      <LastUpdated query={stock} />
      {handovers && (
        <SendConfirmation
          handovers={handovers}
          submission={submission}
          isVisible={isConfirming}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </FormScreen>
  );
};

export default SendForm;
