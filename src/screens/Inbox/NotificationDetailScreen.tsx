export function NotificationDetailScreen() {
  return null;
}
