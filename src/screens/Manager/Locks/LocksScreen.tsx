export function LocksScreen() {
  return null;
}
