export function RoomFormScreen() {
  return null;
}
