export function GrantScheduleScreen() {
  return null;
}
