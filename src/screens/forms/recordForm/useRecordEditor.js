import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { showToast } from '../../../components/modals/toast';
import { toFormFieldName, validateRecord } from '../../../domain/recordValues';
import { isMissingValueError, toResolver } from '../../../domain/validation';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useDevice from '../../../hooks/useDevice';
import useDraftAutosave from '../../../hooks/useDraftAutosave';
import useErrorText from '../../../hooks/useErrorText';
import useOutbox from '../../../hooks/useOutbox';
import useSession from '../../../hooks/useSession';
import { useTranslation } from '../../../translations';
import { getLastValues, splitByLot, toStoredDraft } from './controller';
import { listMissingPhotos } from './photos/missingPhotos';
import useLastValues from './useLastValues';

/** The form of the opened `draft`, and what the user can do with it. */
const useRecordEditor = (draft, stock) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const { facility } = useSession();
  const { photoFiles } = useDevice();
  const { commitDrafts, deleteDraft } = useOutbox();
  const { getFieldErrors } = useErrorText();
  const [lastValues, setLastValues] = useLastValues();
  const [exitAction, setExitAction] = useState(null);

  const validate = (values) => validateRecord(draft.kind, values, stock);
  const form = useForm({
    defaultValues: { ...draft.values, photos: draft.photos },
    resolver: toResolver(validate),
  });
  const autosave = useDraftAutosave(form, (values) => toStoredDraft(draft, values, stock));

  useEffect(() => {
    Object.entries(getFieldErrors(draft.refusal)).forEach(([apiField, message], index) => {
      form.setError(
        toFormFieldName(apiField, draft.values),
        { message },
        { shouldFocus: index === 0 },
      );
    });
  }, [draft, form, getFieldErrors]);

  const findCommitError = async (photos) => {
    if (facility?.status === 'pending') return { code: 'facility_not_approved' };
    const [missingPhoto] = await listMissingPhotos(photoFiles, photos);
    return missingPhoto && { code: 'photo_copy_missing', params: missingPhoto };
  };

  const commit = useAsyncAction(async () => {
    const drafts = splitByLot({ ...autosave.getDraft(), resumeKey: null });
    const [{ fields, photos }] = drafts;
    await autosave.saveNow({ resumeKey: null });
    const error = await findCommitError(photos);
    if (error) throw error;

    await commitDrafts(drafts);
    setLastValues({ ...lastValues, ...getLastValues(fields, stock) });
    const [recordId, ...otherRecordIds] = drafts.map(({ id }) => id);
    setExitAction(StackActions.replace('RecordReceipt', { recordId, otherRecordIds }));
  });

  // An effect, so that the confirmation sheet and the discard guard are gone first.
  useEffect(() => {
    if (exitAction) navigation.dispatch(exitAction);
  }, [exitAction, navigation]);

  // A draft may have blank fields, but no value that breaks a rule. Resolves to whether it was kept.
  const keepDraft = async () => {
    const { errors } = validate(form.getValues());
    const invalidNames = Object.keys(errors).filter((name) => !isMissingValueError(errors[name]));
    if (invalidNames.length > 0) {
      form.trigger(invalidNames, { shouldFocus: true });
      return false;
    }
    if (!(await autosave.saveNow({ resumeKey: null }))) return false;
    showToast(t('forms.draft.kept'));
    setExitAction(StackActions.pop());
    return true;
  };

  // The resumed draft stays in Records if it is listed there.
  const startNewDraft = async () => {
    const { isListed } = autosave.getDraft();
    if (!(await autosave.saveNow({ resumeKey: null }))) return;
    if (!isListed) await deleteDraft(draft.id).catch(() => {});
    setExitAction(StackActions.replace('RecordForm', route.params));
  };

  return {
    form,
    saveStatus: autosave.status,
    isClosing: Boolean(exitAction),
    hasUnsavedInput: autosave.status === 'failed' && !exitAction,
    commit,
    keepDraft,
    startNewDraft,
    retrySave: () => autosave.saveNow(),
  };
};

export default useRecordEditor;
