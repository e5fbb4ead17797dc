const FORMAT_VERSION = 1;

/** An unreadable value, or one written by a newer release, is skipped and stays in storage. */
const parseItem = (text) => {
  try {
    const { version, item } = JSON.parse(text);
    return version === FORMAT_VERSION ? item : null;
  } catch {
    return null;
  }
};

const listKeys = async (storage, prefix) =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

/** Each item has its own key, so no write can overwrite an item that a failed read missed. */
const openCollection = (storage, prefix) => ({
  readItems: async () => {
    const values = await storage.getMany(await listKeys(storage, prefix));
    return Object.values(values).map(parseItem).filter(Boolean);
  },
  writeItems: (items) =>
    storage.setMany(
      Object.fromEntries(
        items.map((item) => [prefix + item.id, JSON.stringify({ version: FORMAT_VERSION, item })]),
      ),
    ),
  deleteItems: (ids) => storage.removeMany(ids.map((id) => prefix + id)),
});

export const openUserDatabase = (storage, userId) => {
  const prefix = `user/${userId}/`;
  return {
    drafts: openCollection(storage, `${prefix}drafts/`),
    operations: openCollection(storage, `${prefix}operations/`),
    snapshots: openCollection(storage, `${prefix}snapshots/`),
    deleteDatabase: async () => storage.removeMany(await listKeys(storage, prefix)),
  };
};
