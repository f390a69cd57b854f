export function ImportMembersScreen() {
  return null;
}
