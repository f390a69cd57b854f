export function SignedInDevicesScreen() {
  return null;
}
