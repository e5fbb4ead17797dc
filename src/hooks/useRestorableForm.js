import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'react-redux';

import { selectDraft } from '../redux/userData';
import useDraftAutosave from './useDraftAutosave';
import useOutbox from './useOutbox';

/**
 * A form whose input outlives the screen and the app, as the unlisted draft `draftId`.
 * Call `deleteSavedInput` once the input has been submitted.
 */
const useRestorableForm = ({ draftId, kind, defaultValues, resolver }) => {
  const store = useStore();
  const { deleteDraft } = useOutbox();
  const [savedValues, setSavedValues] = useState(
    () => selectDraft(store.getState(), draftId)?.values,
  );
  const form = useForm({ defaultValues: savedValues ?? defaultValues, resolver });
  const { cancelPendingSave } = useDraftAutosave(form, (values) => ({
    id: draftId,
    kind,
    values,
    isListed: false,
  }));

  // A draft that cannot be deleted is offered again and can be discarded then.
  const deleteSavedInput = () => {
    cancelPendingSave();
    return deleteDraft(draftId).catch(() => {});
  };

  const discardRestoredInput = () => {
    form.reset(defaultValues);
    setSavedValues(undefined);
    deleteSavedInput();
  };

  return { form, isRestored: Boolean(savedValues), deleteSavedInput, discardRestoredInput };
};

export default useRestorableForm;
