export function ComposeAnnouncementScreen() {
  return null;
}
