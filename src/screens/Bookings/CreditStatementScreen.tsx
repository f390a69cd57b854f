export function CreditStatementScreen() {
  return null;
}
