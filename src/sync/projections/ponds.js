/** Returns `ponds` as they will be once `operations` are sent. */
export const projectPonds = (ponds, operations) => {
  const queuedPonds = operations.filter(({ kind }) => kind === 'pond').map(({ body }) => body);
  return [...new Map([...ponds, ...queuedPonds].map((pond) => [pond.id, pond])).values()];
};
