import { splitSearchWords } from '@soleira/domain';

export type ColumnKind =
  | 'fullName'
  | 'name'
  | 'firstName'
  | 'middleName'
  | 'lastName'
  | 'person'
  | 'mobile'
  | 'phone'
  | 'contact'
  | 'areaCode'
  | 'countryCode';

const MAX_HEADING_LENGTH = 80;

const PERSON_WORD_PATTERN =
  /^(member|membro|client|cliente|customer|resident|residente|morador|moradore|coworker|user|usuario|associado|colaborador|funcionario|employee|person|pessoa)s?$/;
const CONTACT_WORD_PATTERN = /^(contact|contato|number|numero)s?$/;
const FILLER_WORD_PATTERN =
  /^(a|o|e|s|d[aeo]s?|of|the|and|or|ou|com|with|para|qual|seu|what|is|your|n[oº]?|nr|num|principal|primary|main|pessoal|personal|value|obrigatorio|required|\d)$/;

const MOBILE_WORDS = 'celular(es)?|cel|movel|telemovel|mobile|cell(ular)?|whats(app)?|wpp|zap|sms';
const PHONE_WORDS = '(tele)?(fone|phone)s?|tel';
const CODE_WORDS = 'ddd|ddi|areacode|countrycode';

/** Tested in order against the heading's significant words, joined without spaces. */
const HEADING_PATTERNS: [ColumnKind, RegExp][] = [
  ['fullName', /^(nomecompleto|nomesobrenome|fullname|displayname|firstlastname|namesurname)$/],
  ['name', /^(nome|name){1,2}s?$/],
  ['firstName', /^(primeironome|prenome|first(name)?|givenname|forename)$/],
  ['middleName', /^(nomemeio|middlename)$/],
  ['lastName', /^(sobrenomes?|ultimonome|last(name)?|familyname|surname)$/],
  ['areaCode', /^(ddd|areacode|codigoarea)$/],
  ['countryCode', /^(ddi|countrycode|codigopais)$/],
  ['phone', new RegExp(`^(${PHONE_WORDS}|${CODE_WORDS})+$`)],
  ['mobile', new RegExp(`^(${MOBILE_WORDS}|${PHONE_WORDS}|${CODE_WORDS})+$`)],
];

/**
 * Every word must be known, so `Nome da empresa` and `Telefone de emergência`, which are about
 * someone else, have no kind.
 */
export function classifyHeading(heading: string): ColumnKind | undefined {
  if (heading === '' || heading.length > MAX_HEADING_LENGTH) return undefined;

  const words = splitSearchWords(heading.replace(/([a-z]{2})([A-Z][a-z]{2})/g, '$1 $2')).filter(
    (word) => !FILLER_WORD_PATTERN.test(word)
  );
  const significantText = words
    .filter((word) => !PERSON_WORD_PATTERN.test(word) && !CONTACT_WORD_PATTERN.test(word))
    .join('')
    .replace(/number$/, '');

  if (significantText !== '') {
    return HEADING_PATTERNS.find(([, pattern]) => pattern.test(significantText))?.[0];
  }
  if (words.length === 0) return undefined;
  return words.some((word) => CONTACT_WORD_PATTERN.test(word)) ? 'contact' : 'person';
}
