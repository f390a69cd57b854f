import { insertAccessEvents } from '../../../dev/fixtures/accessEvents';
import { insertBooking } from '../../../dev/fixtures/bookings';
import { insertMember, insertRoom, insertShare, insertUser } from '../../../dev/fixtures/documents';
import { parseInterval } from '../bookings/bookingScenario';
import { createLogScenario, TODAY } from '../logs/logScenario';

describe('getSpaceSummary', () => {
  it("counts the successful openings of the space's local day", async () => {
    const { server, grant, callAsManager } = await createLogScenario();
    await insertAccessEvents(server, grant, [{ at: TODAY.startsAt }, { at: TODAY.endsAt - 1 }]);
    await insertAccessEvents(server, grant, [
      { at: TODAY.startsAt - 1 },
      { result: 'denied' },
      { spaceId: 'other-space' },
    ]);

    expect(await callAsManager('getSpaceSummary')).toMatchObject({ openingCount: 2 });
  });

  it("counts today's bookings that are not cancelled", async () => {
    const { server, space, member, callAsManager } = await createLogScenario();
    const room = await insertRoom(server, space);
    const bookRoom = (clockRange, date) =>
      insertBooking(server, member, room, parseInterval(clockRange, date));
    await bookRoom('07:00-08:00', '2027-03-01');
    await bookRoom('22:00-23:00', '2027-03-01');
    await bookRoom('00:00-01:00', '2027-03-02');
    const { booking } = await bookRoom('15:00-16:00', '2027-03-01');
    await server.callAs(member, 'cancelBooking', { bookingId: booking.id });

    expect(await callAsManager('getSpaceSummary')).toMatchObject({ bookingCount: 2 });
  });

  it('counts members by status', async () => {
    const { server, space, callAsManager } = await createLogScenario();
    await insertMember(server, space, { status: 'suspended' });
    await insertMember(server, space, { status: 'removed' });

    expect(await callAsManager('getSpaceSummary')).toMatchObject({
      activeMemberCount: 2,
      suspendedMemberCount: 1,
    });
  });

  it('counts only accepted shares', async () => {
    const { server, grant, callAsManager } = await createLogScenario();
    await insertShare(server, grant, await insertUser(server));
    await insertShare(server, grant, await insertUser(server), { status: 'pending' });

    expect(await callAsManager('getSpaceSummary')).toMatchObject({ activeShareCount: 1 });
  });
});
