export function AddLockScreen() {
  return null;
}
