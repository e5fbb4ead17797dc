import NoticeBanner from '../../../components/cards/noticeBanner';
import useErrorText from '../../../hooks/useErrorText';
import { useTranslation } from '../../../translations';
import RefusalNotice from '../RefusalNotice';
import RestoredNotice from '../RestoredNotice';

const FormNotices = ({ draft, editor }) => {
  const { t } = useTranslation();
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
      {editor.isPending && (
        <NoticeBanner
          tone='warning'
          title={t('forms.pending.title')}
          message={t('forms.pending.message')}
        />
      )}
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
