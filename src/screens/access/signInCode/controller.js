import apiContract from '../../../domain/apiContract.json';

export const CODE_LENGTH = apiContract.constants.signInCodeLength;

/** Returns the digits of `text`, or the code alone when a whole message was pasted. */
export const extractCode = (text) => {
  const [candidate] = text.match(/\d{4}[\s-]?\d{4}/) ?? [text];
  return candidate.replace(/\D/g, '').slice(0, CODE_LENGTH);
};

/** Whether `error` means that no further attempt with the emailed code can succeed. */
export const isCodeUnusable = (error) =>
  ['code_expired', 'code_attempts_exceeded'].includes(error?.code);

export const isCodeRefused = (error) => error?.code === 'code_invalid' || isCodeUnusable(error);
