const groupCharacters = (text, groupLength) =>
  text.replace(new RegExp(`.{${groupLength}}(?=.)`, 'g'), '$& ');

export const formatTraceCode = (code) => groupCharacters(code, 5);

export const formatInviteCode = (code) => groupCharacters(code, 4);

export const formatHash = (hash) => groupCharacters(hash, 8);

export const abbreviateHash = (hash) => `${hash.slice(0, 8)}…${hash.slice(-8)}`;

/** Removes case and diacritics for matching. Unicode decomposition leaves "đ" intact. */
export const foldText = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/đ/g, 'd')
    .replace(/\s+/g, ' ')
    .trim();

export const preventLineBreaks = (text) => text.replace(/ /g, '\u00a0');

export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');
