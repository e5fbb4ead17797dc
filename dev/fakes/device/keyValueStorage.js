/** Gives `entries`, which has a Map's get, set, delete and keys, the interface of AsyncStorage. */
export const createKeyValueStorage = (entries) => ({
  getItem: async (key) => entries.get(key) ?? null,
  setItem: async (key, value) => {
    entries.set(key, value);
  },
  removeItem: async (key) => {
    entries.delete(key);
  },
  getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, entries.get(key) ?? null])),
  setMany: async (values) =>
    Object.entries(values).forEach(([key, value]) => entries.set(key, value)),
  removeMany: async (keys) => keys.forEach((key) => entries.delete(key)),
  getAllKeys: async () => [...entries.keys()],
});
