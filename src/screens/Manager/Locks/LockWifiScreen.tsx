export function LockWifiScreen() {
  return null;
}
