export function MemberCreditsScreen() {
  return null;
}
