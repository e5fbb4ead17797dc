import NoticeBanner from '../../../components/cards/noticeBanner';
import useErrorText from '../../../hooks/useErrorText';
import useSession from '../../../hooks/useSession';
import { useTranslation } from '../../../translations';
import FacilityNotices from '../../common/FacilityNotices';
import RestoredNotice from '../../common/RestoredNotice';
import RefusalNotice from '../RefusalNotice';

const FormNotices = ({ draft, editor }) => {
  const { t } = useTranslation();
  const { facility } = useSession();
  const { getErrorText } = useErrorText();
  return (
    <>
      {editor.saveStatus === 'failed' && (
        <NoticeBanner
          tone='error'
          message={getErrorText({ code: 'storage_failed' })}
          actionLabel={t('common.actions.retry')}
          onAction={editor.retrySave}
        />
      )}
      {draft.refusal && <RefusalNotice title={t('forms.refusedNotice')} error={draft.refusal} />}
      <FacilityNotices facility={facility} />
      {draft.isResumed && (
        <RestoredNotice
          actionLabel={t('forms.restored.startNew')}
          onAction={editor.startNewDraft}
        />
      )}
    </>
  );
};

export default FormNotices;
