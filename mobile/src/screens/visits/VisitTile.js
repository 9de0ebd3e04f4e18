export function VisitTile() {
  return null;
}
