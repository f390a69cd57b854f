export function DoorsScreen() {
  return null;
}
