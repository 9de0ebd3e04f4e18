export function OpenVisitCards() {
  return null;
}
