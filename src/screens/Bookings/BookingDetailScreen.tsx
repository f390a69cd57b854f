export function BookingDetailScreen() {
  return null;
}
