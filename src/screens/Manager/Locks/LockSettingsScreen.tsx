export function LockSettingsScreen() {
  return null;
}
