export function RecordTile() {
  return null;
}
