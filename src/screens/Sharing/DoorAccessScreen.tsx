export function DoorAccessScreen() {
  return null;
}
