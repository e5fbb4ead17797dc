import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';

import Button from '../../../components/buttons/button';
import ButtonRow from '../../../components/buttons/buttonRow';
import FormScreen from '../../../components/forms/formScreen';
import ConfirmationSheet from '../../../components/modals/confirmationSheet';
import DiscardGuard from '../../../components/modals/discardGuard';
import { useTranslation } from '../../../translations';
import FormNotices from './FormNotices';
import PhotoField from './photos/PhotoField';
import RecordFields from './RecordFields';
import Review from './Review';

/** The daily records: one page, with the review in a confirmation sheet. */
const SinglePageForm = ({ header, draft, stock, editor }) => {
  const { t } = useTranslation();
  const [isReviewOpen, setIsReviewOpen] = useState(false);
  const [isImporting, setIsImporting] = useState(false);
  const { form, commit } = editor;

  const openReview = () => {
    commit.clearError();
    setIsReviewOpen(true);
  };
  const closeReview = () => setIsReviewOpen(false);

  const footer = (
    <ButtonRow>
      <Button
        variant='secondary'
        label={t('forms.draft.keep')}
        isDisabled={isImporting}
        onPress={editor.keepDraft}
      />
      <Button
        label={t('forms.commit')}
        isDisabled={isImporting}
        onPress={form.handleSubmit(openReview)}
      />
    </ButtonRow>
  );

  return (
    <FormScreen form={form} header={header} footer={footer}>
      <FormNotices draft={draft} editor={editor} />
      <RecordFields kind={draft.kind} stock={stock} />
      <PhotoField isImporting={isImporting} onImportingChange={setIsImporting} />
      <ConfirmationSheet
        isVisible={isReviewOpen && !editor.isClosing}
        title={t('forms.review.sheetTitle')}
        confirmLabel={t('forms.review.confirm')}
        confirmIcon={Lock}
        cancelLabel={t('common.actions.edit')}
        isBusy={commit.isBusy}
        error={commit.errorText}
        onConfirm={form.handleSubmit(commit.runAction, closeReview)}
        onClose={closeReview}
      >
        <Review kind={draft.kind} stock={stock} />
      </ConfirmationSheet>
      <DiscardGuard isActive={editor.hasUnsavedInput} />
    </FormScreen>
  );
};

export default SinglePageForm;
