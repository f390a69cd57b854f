/** Lowercases `text` and removes its accents, so that `ipe` finds `Ipê`. */
export function foldCaseAndAccents(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase().trim();
}

export function matchesSearchText(text: string, searchText: string): boolean {
  return foldCaseAndAccents(text).includes(foldCaseAndAccents(searchText));
}
