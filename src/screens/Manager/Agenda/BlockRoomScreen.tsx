export function BlockRoomScreen() {
  return null;
}
