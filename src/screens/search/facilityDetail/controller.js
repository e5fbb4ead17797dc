/** Returns the warning status of a product lot, or undefined. */
export const getProductStatus = ({ isRecalled, expiresOn }, today) => {
  if (isRecalled) return 'recalled';
  return today > expiresOn ? 'expired' : undefined;
};
