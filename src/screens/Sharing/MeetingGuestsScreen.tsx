export function MeetingGuestsScreen() {
  return null;
}
