import { useContext, useEffect, useImperativeHandle, useRef } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { formatFieldError } from '../../domain/fieldFormat';
import { useTranslation } from '../../translations';
import { ScrollContext } from './formScreen/scrollContext';

/**
 * Binds an input to the form value that the definition `field` names. Attach `containerRef` to the
 * view that scrolls into view on an error, and `inputRef` to the text input, if there is one.
 */
const useFormField = (field) => {
  const translation = useTranslation();
  const scrollToView = useContext(ScrollContext);
  const { subscribe, trigger } = useFormContext();
  const { name } = field;
  const { field: binding, fieldState } = useController({ name });
  const containerRef = useRef(null);
  const inputRef = useRef(null);
  const { error, invalid: isInvalid } = fieldState;
  const isValidationError = error?.type === 'validation';

  useImperativeHandle(
    binding.ref,
    () => ({
      focus: () => {
        inputRef.current?.focus();
        if (containerRef.current) scrollToView?.(containerRef.current);
      },
    }),
    [scrollToView],
  );

  // Editing another field can resolve a cross-field rule, but not a refusal from the server.
  useEffect(() => {
    if (!isInvalid) return undefined;
    return subscribe({
      formState: { values: true },
      callback: (change) => {
        if (isValidationError || change.name === name) trigger(name);
      },
    });
  }, [isInvalid, isValidationError, name, subscribe, trigger]);

  return {
    value: binding.value,
    setValue: binding.onChange,
    validate: () => trigger(name),
    errorText: error && formatFieldError(field, error, translation),
    containerRef,
    inputRef,
  };
};

export default useFormField;
