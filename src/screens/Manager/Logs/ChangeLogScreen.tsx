export function ChangeLogScreen() {
  return null;
}
