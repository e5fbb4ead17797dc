/** Returns 'upcoming', 'valid' or 'expired'. All dates are YYYY-MM-DD, and both limits count. */
export const getCertificateValidity = ({ validFrom, validUntil }, today) => {
  if (today < validFrom) return 'upcoming';
  return today > validUntil ? 'expired' : 'valid';
};

/** Returns the warning status of a product lot, or undefined. */
export const getProductStatus = ({ isRecalled, expiresOn }, today) => {
  if (isRecalled) return 'recalled';
  return today > expiresOn ? 'expired' : undefined;
};
