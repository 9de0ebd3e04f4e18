/** Serves as both the keystore and the preference storage. */
export function createFakeKeyValueStore() {
  const items = new Map();
  const deleteItem = async (name) => void items.delete(name);
  return {
    items,
    getItem: async (name) => items.get(name) ?? null,
    setItem: async (name, value) => void items.set(name, value),
    deleteItem,
    removeItem: deleteItem,
  };
}
