import { normalizeTraceCode, TRACE_CODE_LENGTH } from '../../../domain/traceCode';

/** Returns the message for typed `text` that is no trace code. */
export const describeCodeError = (text, t) => {
  const count = normalizeTraceCode(text).length;
  if (count === 0) return t('trace.scanner.codeRequired');
  if (count !== TRACE_CODE_LENGTH) return t('trace.scanner.codeLength', { count });
  return t('trace.scanner.codeCharacters');
};
