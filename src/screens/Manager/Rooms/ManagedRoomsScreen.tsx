export function ManagedRoomsScreen() {
  return null;
}
