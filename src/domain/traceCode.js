import apiContract from './apiContract.json';

export const TRACE_CODE_LENGTH = apiContract.constants.traceCodeLength;

const CROCKFORD_CODE = new RegExp(`^[0-9A-HJKMNP-TV-Z]{${TRACE_CODE_LENGTH}}$`);
const TRACE_URL = /^([^\s?#]+)\/t\/([^/?#]+)\/?(?:[?#].*)?$/i;

/** Drops spaces and dashes, and reads O as 0 and I or L as 1. */
export const normalizeTraceCode = (text) =>
  text
    .toUpperCase()
    .replace(/[\s\u2010-\u2015-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

/** Returns the canonical code for a typed code or a pasted trace URL, or null. */
export const parseTraceCode = (text) => {
  const code = normalizeTraceCode(TRACE_URL.exec(text.trim())?.[2] ?? text);
  return CROCKFORD_CODE.test(code) ? code : null;
};

/** Returns the code in a QR code's `text`, or null unless `text` is `{publicUrl}/t/{code}`. */
export const parseScannedCode = (text, publicUrl) => {
  const baseUrl = TRACE_URL.exec(text.trim())?.[1];
  return baseUrl?.toLowerCase() === publicUrl.toLowerCase() ? parseTraceCode(text) : null;
};
