import { listAgendaItems } from './agendaItems';

const DAY = { startsAt: 100, endsAt: 200 };
const ROOMS = [
  { id: 'studio', name: 'Studio' },
  { id: 'ipe', name: 'Ipê Room' },
];

const buildItem = (id, roomId, startsAt, endsAt) => ({
  id,
  roomId,
  roomName: 'Former name',
  startsAt,
  endsAt,
});
const listIds = (sources) =>
  listAgendaItems({ rooms: ROOMS, bookings: [], blocks: [], ...sources }, DAY).map(({ id }) => id);

describe('listAgendaItems', () => {
  it('orders bookings and blocks by room name and then time', () => {
    const bookings = [buildItem('third', 'studio', 100, 110), buildItem('second', 'ipe', 150, 160)];

    expect(listIds({ bookings, blocks: [buildItem('first', 'ipe', 120, 130)] })).toEqual([
      'first',
      'second',
      'third',
    ]);
  });

  it('keeps a booking of the previous day only if it crosses midnight', () => {
    const bookings = [
      buildItem('crossing', 'ipe', 90, 110),
      buildItem('adjacent', 'studio', 90, 100),
    ];

    expect(listIds({ bookings })).toEqual(['crossing']);
  });

  it("keeps an archived room's bookings but not its blocks", () => {
    const sources = {
      bookings: [buildItem('booking', 'archived', 100, 110)],
      blocks: [buildItem('block', 'archived', 120, 130)],
    };

    expect(listIds(sources)).toEqual(['booking']);
  });
});
