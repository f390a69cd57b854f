export function ShareKeyScreen() {
  return null;
}
