/** Combines query results into one, whose `data` has the keys of `queriesByName` once all load. */
export const combineQueries = (queriesByName) => {
  const queries = Object.values(queriesByName);
  const entries = Object.entries(queriesByName).map(([name, query]) => [name, query.currentData]);
  return {
    data: entries.every(([, data]) => data) ? Object.fromEntries(entries) : undefined,
    error: queries.find(({ isError }) => isError)?.error,
    refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
  };
};
