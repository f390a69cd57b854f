export function KeyDetailScreen() {
  return null;
}
