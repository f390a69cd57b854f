export function ExportsScreen() {
  return null;
}
