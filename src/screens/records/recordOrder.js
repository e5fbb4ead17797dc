/** Moves local records, which come first in `records`, to their dates. The sort is stable. */
export const sortByRecordDate = (records, sort = 'newest') => {
  const direction = sort === 'newest' ? -1 : 1;
  return [...records].sort((first, second) => {
    if (first.recordDate === second.recordDate) return 0;
    return first.recordDate > second.recordDate ? direction : -direction;
  });
};
