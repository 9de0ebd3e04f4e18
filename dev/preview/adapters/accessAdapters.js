export const accessAdapters = {};
