export function DoorFormScreen() {
  return null;
}
