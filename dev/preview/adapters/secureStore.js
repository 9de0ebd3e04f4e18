export const secureStore = {
  getItem: async (name) => localStorage.getItem(name),
  setItem: async (name, value) => localStorage.setItem(name, value),
  deleteItem: async (name) => localStorage.removeItem(name),
};
