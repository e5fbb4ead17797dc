import apiContract from '../../../domain/apiContract.json';
import { foldText } from '../../../utils/text';

export const INVITE_CODE_LENGTH = apiContract.constants.inviteCodeLength;

// The shared invitation ends with a colon and the code, in both languages.
const CODE_IN_INVITATION = /:\s*(\w{4} ?\w{4})\s*$/;

/** Returns the letters and digits of `text`, or the code alone when an invitation was pasted. */
export const extractInviteCode = (text) =>
  foldText(text.match(CODE_IN_INVITATION)?.[1] ?? text)
    .replace(/[^a-z0-9]/g, '')
    .toUpperCase()
    .slice(0, INVITE_CODE_LENGTH);
