export function AgendaScreen() {
  return null;
}
