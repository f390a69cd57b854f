import { removeDuplicates } from '../common/arrays';
import { parsePhone } from '../common/phone';
import { foldCaseAndAccents } from '../common/searchText';

const PHONE_TOKEN_LENGTH = 4;
const MAX_QUERY_TOKEN_COUNT = 12;

/** A map, because a Firestore query can require several keys but only one array element. */
export type SearchTokens = Record<string, true>;

/** Every field of a membership that holds or derives from the person's name and number. */
export function buildMemberIdentity(displayName: string, phone: string) {
  const tokens = [
    ...splitSearchWords(displayName).flatMap(listPrefixes),
    ...listPhoneTokens(phone),
  ];
  const searchTokens: SearchTokens = Object.fromEntries(tokens.map((token) => [token, true]));
  return { displayName, phone, sortName: foldCaseAndAccents(displayName), searchTokens };
}

/** What remains on the memberships of a deleted account. */
export const ERASED_MEMBER_IDENTITY = buildMemberIdentity('', '');

/** The keys that `searchTokens` must all have for a membership to match `searchText`. */
export function listQueryTokens(searchText: string): string[] {
  const parsedPhone = parsePhone(searchText);
  const phoneTokens = listPhoneTokens(parsedPhone.isValid ? parsedPhone.phone : searchText);
  const isPhoneSearch = phoneTokens.length > 0 && !/\p{L}/u.test(searchText);
  const tokens = isPhoneSearch ? phoneTokens : splitSearchWords(searchText);
  return removeDuplicates(tokens).slice(0, MAX_QUERY_TOKEN_COUNT);
}

/** The words of `text` in lower case, without accents or punctuation. */
export function splitSearchWords(text: string): string[] {
  return foldCaseAndAccents(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

function listPrefixes(word: string): string[] {
  const characters = [...word];
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

/** Every run of `PHONE_TOKEN_LENGTH` digits, so that any longer part of a number matches. */
function listPhoneTokens(phone: string): string[] {
  const digits = phone.replace(/\D/g, '');
  return [...digits]
    .map((_, index) => digits.slice(index, index + PHONE_TOKEN_LENGTH))
    .filter((token) => token.length === PHONE_TOKEN_LENGTH);
}
