import { buildMemberIdentity, ERASED_MEMBER_IDENTITY, listQueryTokens } from './identity';

const { searchTokens, sortName } = buildMemberIdentity('Érica D’Ávila Conceição', '+5511987654321');

function isMatch(searchText) {
  return listQueryTokens(searchText).every((token) => searchTokens[token]);
}

it.each([
  'e',
  'ERICA',
  'concei',
  'conceição éri',
  "d'avila",
  '4321',
  '98765-43',
  '(11) 98765-4321',
  '015 11 98765-4321',
])('matches the search %s', (searchText) => {
  expect(isMatch(searchText)).toBe(true);
});

it.each(['erica souza', 'rica', '4322', '(21) 98765-4321'])(
  'does not match the search %s',
  (searchText) => {
    expect(isMatch(searchText)).toBe(false);
  }
);

it('has no query token for punctuation alone', () => {
  expect(listQueryTokens(' (+ ')).toEqual([]);
});

it('sorts by the name without case or accents', () => {
  expect(sortName).toBe('erica d’avila conceicao');
});

it('leaves nothing searchable on an erased identity', () => {
  expect(ERASED_MEMBER_IDENTITY).toEqual({
    displayName: '',
    phone: '',
    sortName: '',
    searchTokens: {},
  });
});
