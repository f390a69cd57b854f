export function InviteMemberScreen() {
  return null;
}
