export function SpaceRulesScreen() {
  return null;
}
