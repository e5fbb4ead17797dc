import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import useOutbox from './useOutbox';

const DEBOUNCE_MS = 400;

/**
 * Saves `toDraft(formValues)` after each change, when the app leaves the foreground and on unmount.
 * `status` is 'unsaved', 'saved', 'unlisted' (stored, but not as a listed draft) or 'failed'.
 * `saveNow(overrides)` resolves to whether the write succeeded.
 */
const useDraftAutosave = ({ getValues, subscribe }, toDraft) => {
  const { saveDraft } = useOutbox();
  const [status, setStatus] = useState('unsaved');
  const toDraftRef = useRef(toDraft);
  const timerRef = useRef(null);

  useEffect(() => {
    toDraftRef.current = toDraft;
  });

  const cancelPendingSave = useCallback(() => {
    clearTimeout(timerRef.current);
    timerRef.current = null;
  }, []);

  // The copy is deep because the store freezes a draft and react-hook-form mutates its values.
  const getDraft = useCallback(
    () => toDraftRef.current(JSON.parse(JSON.stringify(getValues()))),
    [getValues],
  );

  const saveNow = useCallback(
    async (overrides) => {
      cancelPendingSave();
      const draft = { ...getDraft(), ...overrides };
      try {
        await saveDraft(draft);
      } catch {
        setStatus('failed');
        return false;
      }
      if (timerRef.current === null) setStatus(draft.isListed ? 'saved' : 'unlisted');
      return true;
    },
    [cancelPendingSave, getDraft, saveDraft],
  );

  useEffect(() => {
    let serializedValues = JSON.stringify(getValues());
    const scheduleSave = ({ values }) => {
      if (JSON.stringify(values) === serializedValues) return;
      serializedValues = JSON.stringify(values);
      cancelPendingSave();
      timerRef.current = setTimeout(saveNow, DEBOUNCE_MS);
      setStatus((previousStatus) => (previousStatus === 'failed' ? 'failed' : 'unsaved'));
    };
    const flushPendingSave = () => {
      if (timerRef.current !== null) saveNow();
    };

    const unsubscribe = subscribe({ formState: { values: true }, callback: scheduleSave });
    const appStateSubscription = AppState.addEventListener('change', flushPendingSave);
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      flushPendingSave();
    };
  }, [cancelPendingSave, getValues, saveNow, subscribe]);

  return { status, getDraft, saveNow, cancelPendingSave };
};

export default useDraftAutosave;
