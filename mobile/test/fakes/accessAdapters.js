export function createFakeAccessAdapters() {
  return {};
}
