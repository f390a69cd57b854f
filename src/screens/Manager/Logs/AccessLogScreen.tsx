export function AccessLogScreen() {
  return null;
}
