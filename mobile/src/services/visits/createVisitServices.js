export function createVisitServices() {
  return {};
}
