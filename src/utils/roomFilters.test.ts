import { EMPTY_ROOM_FILTERS, listResources, matchesRoomFilters } from './roomFilters';

const room = {
  capacity: 8,
  resources: ['TV', 'Café'],
  availability: { status: 'taken', freeAt: null },
};

describe('matchesRoomFilters', () => {
  it.each([
    [{}, true],
    [{ isFreeNow: true }, false],
    [{ minCapacity: 8 }, true],
    [{ minCapacity: 9 }, false],
    [{ resources: ['tv', 'Cafe'] }, true],
    [{ resources: ['TV', 'Projector'] }, false],
  ])('with filters %j returns %s', (filters, expected) => {
    expect(matchesRoomFilters(room, { ...EMPTY_ROOM_FILTERS, ...filters })).toBe(expected);
  });
});

describe('listResources', () => {
  it('lists a resource once when rooms spell it differently', () => {
    expect(listResources([room, { resources: ['cafe', 'Projector'] }])).toEqual([
      'Café',
      'Projector',
      'TV',
    ]);
  });
});
