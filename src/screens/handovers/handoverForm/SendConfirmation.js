import SummaryCard from '../../../components/cards/summaryCard';
import { TYPE_ICONS } from '../../../components/icons/typeIcons';
import KeyValueRow from '../../../components/lists/keyValueRow';
import ConfirmationSheet from '../../../components/modals/confirmationSheet';
import { formatQuantity } from '../../../domain/handovers';
import { useTranslation } from '../../../translations';
import { joinDetails } from '../../../utils/text';
import { sumSentQuantities } from './controller';

const SendConfirmation = ({ handovers, submission, isVisible, onClose }) => {
  const { t, locale } = useTranslation();
  const [{ subjectType, subject, toFacility }] = handovers;
  const quantity = formatQuantity(subjectType, sumSentQuantities(handovers), locale);
  const subjectText =
    handovers.length > 1
      ? t('forms.lots.count', { count: handovers.length })
      : (subject.code ?? t(`common.kinds.${subject.kind}`));

  return (
    <ConfirmationSheet
      title={t('handovers.form.confirmTitle')}
      message={t('handovers.form.confirmMessage')}
      confirmIcon={TYPE_ICONS.handover}
      confirmLabel={t('handovers.form.confirm', { quantity })}
      isVisible={isVisible}
      isBusy={submission.isBusy}
      error={submission.errorText}
      onConfirm={submission.runAction}
      onClose={onClose}
    >
      <SummaryCard
        type={toFacility.role}
        title={toFacility.name}
        subtitle={joinDetails(toFacility.code, toFacility.district)}
      >
        <KeyValueRow label={t(`handovers.subjects.${subjectType}`)} value={subjectText} />
        <KeyValueRow isTotal label={t(`handovers.quantities.${subjectType}`)} value={quantity} />
      </SummaryCard>
    </ConfirmationSheet>
  );
};

export default SendConfirmation;
