export function RoomDetailScreen() {
  return null;
}
