export function RepeatBookingScreen() {
  return null;
}
