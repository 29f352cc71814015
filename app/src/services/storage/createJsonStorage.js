/** JSON values in the part of `storage` (AsyncStorage's interface) whose keys start with `prefix`. */
export const createJsonStorage = (storage, prefix) => ({
  /** Resolves to null when `key` has no value. */
  readValue: async (key) => JSON.parse(await storage.getItem(prefix + key)),
  writeValue: (key, value) => storage.setItem(prefix + key, JSON.stringify(value)),
  removeValue: (key) => storage.removeItem(prefix + key),
  async listKeys() {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  },
});
