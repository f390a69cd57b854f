import { normalizeName } from '@soleira/domain';

/** Direction overrides and zero-width characters, which reorder or hide the text around them. */
const FORMAT_CHARACTER_PATTERN = /\p{Cf}/gu;
/** The dot of a host name or IP address, and the colon of a URL scheme. */
const LINK_SEPARATOR_PATTERN = /[.。．｡](?=\p{L}|\d+\.\d)|(?<=\p{L}):(?=\S)/gu;

/** Returns a name that someone typed on one line, in a form that SMS apps do not turn into a link. */
export function formatSmsName(name: string): string {
  const visibleName = name.replace(FORMAT_CHARACTER_PATTERN, '');
  return normalizeName(visibleName).replace(LINK_SEPARATOR_PATTERN, '$& ');
}
