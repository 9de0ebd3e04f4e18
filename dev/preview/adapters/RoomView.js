export function RoomView() {
  return null;
}
