/** On Hermes, `localeCompare` creates a native collator for every comparison. */
const NAME_COLLATOR = new Intl.Collator(undefined, { numeric: true });

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty parts of a caption: `Casa Paulista · Membership`. */
export function joinCaption(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** For a preview of a few lines, which would otherwise spend one on a paragraph break. */
export function removeBlankLines(text: string): string {
  return text.replace(/\n\s*\n/g, '\n');
}

export function compareNames(first: string, second: string): number {
  return NAME_COLLATOR.compare(first, second);
}

export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => compareNames(first.name, second.name));
}
