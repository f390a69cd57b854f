export function ManagerHomeScreen() {
  return null;
}
