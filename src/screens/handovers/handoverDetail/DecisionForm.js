import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import Button from '../../../components/buttons/button';
import NoticeBanner from '../../../components/cards/noticeBanner';
import FormField from '../../../components/forms/formField';
import FormScreen from '../../../components/forms/formScreen';
import PlainHeader from '../../../components/headers/plainHeader';
import LastUpdated from '../../../components/states/lastUpdated';
import {
  findBlockingCode,
  formatQuantity,
  getShortfall,
  SHORTFALL_LIMIT_PERCENT,
} from '../../../domain/handovers';
import { createResolver, validateValues } from '../../../domain/validation';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useOutbox from '../../../hooks/useOutbox';
import useRestorableForm from '../../../hooks/useRestorableForm';
import { useTranslation } from '../../../translations';
import ApprovalNotice from '../ApprovalNotice';
import {
  checkShortfallNote,
  createReceivedField,
  formatShortfall,
  getAcceptanceDefaults,
  NOTE_FIELD,
} from './controller';
import HandoverSummary from './HandoverSummary';
import RefusedOperationNotice from './RefusedOperationNotice';
import RejectionSheet from './RejectionSheet';

/** Returns the typed quantity, or null while it is not valid. */
const useReceivedQuantity = (handover) => {
  const field = createReceivedField(handover);
  const receivedQty = useWatch({ name: field.name });
  return validateValues([field], { receivedQty }).values.receivedQty;
};

const NoteField = ({ handover }) => {
  const translation = useTranslation();
  const { t } = translation;
  const shortfall = getShortfall(handover.sentQty, useReceivedQuantity(handover));
  const rule = t('handovers.decision.shortfallRule', { limit: SHORTFALL_LIMIT_PERCENT });
  return (
    <>
      {shortfall && (
        <NoticeBanner
          tone={shortfall.needsNote ? 'warning' : 'info'}
          title={formatShortfall(handover.subjectType, shortfall, translation)}
          message={shortfall.needsNote && rule}
        />
      )}
      <FormField field={NOTE_FIELD} isRequired={shortfall?.needsNote} />
    </>
  );
};

const AcceptButton = ({ handover, ...buttonProps }) => {
  const { t, locale } = useTranslation();
  const receivedQty = useReceivedQuantity(handover);
  const quantity = receivedQty ? formatQuantity(handover.subjectType, receivedQty, locale) : '';
  return <Button label={t('handovers.decision.accept', { quantity }).trim()} {...buttonProps} />;
};

/** The receiver's view of an open handover. */
const DecisionForm = ({ query, facility }) => {
  const handover = query.data;
  const { subjectType } = handover;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { acceptHandover, rejectHandover } = useOutbox();
  const [isRejecting, setIsRejecting] = useState(false);
  const [receivedField] = useState(() => createReceivedField(handover));
  const blockingCode = findBlockingCode(handover.subject);
  const isApproved = facility.status === 'approved';

  const { form, deleteSavedInput } = useRestorableForm({
    draftId: `acceptance:${handover.id}`,
    kind: 'acceptance',
    defaultValues: getAcceptanceDefaults(handover),
    resolver: createResolver([receivedField, NOTE_FIELD], (values) =>
      checkShortfallNote(handover, values, t),
    ),
  });
  const acceptance = useAsyncAction((values) =>
    acceptHandover(handover, values).then(deleteSavedInput),
  );
  const rejection = useAsyncAction((values) =>
    rejectHandover(handover, values).then(deleteSavedInput),
  );

  const header = (
    <PlainHeader isModal title={t('handovers.decision.title')} onBack={navigation.goBack} />
  );
  const footer = (
    <>
      {acceptance.errorText && <NoticeBanner tone='error' message={acceptance.errorText} />}
      <AcceptButton
        handover={handover}
        isBusy={acceptance.isBusy}
        isDisabled={!isApproved || Boolean(blockingCode)}
        onPress={form.handleSubmit(acceptance.runAction)}
      />
      <Button
        variant='secondary'
        label={t('handovers.decision.reject')}
        isDisabled={!isApproved || acceptance.isBusy}
        onPress={() => setIsRejecting(true)}
      />
    </>
  );

  return (
    <>
      <FormScreen form={form} header={header} footer={footer}>
        <ApprovalNotice facility={facility} />
        {handover.refusal && <RefusedOperationNotice refusal={handover.refusal} />}
        {blockingCode && <NoticeBanner tone='error' message={t(`errors.${blockingCode}`)} />}
        <HandoverSummary handover={handover} facilityId={facility.id} />
        <FormField field={receivedField} label={t(`handovers.decision.received.${subjectType}`)} />
        <NoteField handover={handover} />
        <LastUpdated query={query} />
      </FormScreen>
      <RejectionSheet
        senderName={handover.fromFacility.name}
        submission={rejection}
        isVisible={isRejecting}
        onClose={() => setIsRejecting(false)}
      />
    </>
  );
};

export default DecisionForm;
