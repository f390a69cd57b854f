import { insertLock } from '../../../dev/fixtures/locks';
import { expectRefusal } from '../../support/testServer';
import { createBookingScenario } from '../bookings/bookingScenario';

const TUESDAY_HOURS = { weekday: 2, startMinute: 9 * 60, endMinute: 18 * 60 };

async function setUpSpace(spaceFields = {}) {
  const scenario = await createBookingScenario({ spaceFields });
  const { server, space, manager } = scenario;
  return {
    ...scenario,
    updateSpace: (fields) =>
      server.callAs(manager, 'updateSpace', { spaceId: space.id, ...fields }),
    readSpace: () => server.readDocument('spaces', space.id),
  };
}

describe('updateSpace with bookableHours', () => {
  it('makes a booking outside the hours fail', async () => {
    const { updateSpace, bookRoom } = await setUpSpace();

    await updateSpace({ bookableHours: [TUESDAY_HOURS] });

    await expectRefusal(bookRoom('17:30-18:30'), 'failed-precondition', 'outside_bookable_hours');
  });

  it('lifts the restriction for null', async () => {
    const { updateSpace, readSpace } = await setUpSpace({ bookableHours: [TUESDAY_HOURS] });

    await updateSpace({ bookableHours: null });

    expect(await readSpace()).toMatchObject({ bookableHours: null });
  });

  it('keeps the hours when the field is omitted', async () => {
    const { updateSpace, readSpace } = await setUpSpace({ bookableHours: [TUESDAY_HOURS] });

    await updateSpace({ receptionPhone: '(11) 3333-4444' });

    expect(await readSpace()).toMatchObject({ bookableHours: [TUESDAY_HOURS] });
  });

  it('adds no audit entry when nothing changes', async () => {
    const { server, updateSpace } = await setUpSpace({ bookableHours: [TUESDAY_HOURS] });

    await updateSpace({ bookableHours: [TUESDAY_HOURS] });

    expect(await server.listDocuments('auditEntries')).toEqual([]);
  });

  it.each([
    ['no day', [], 'no_bookable_day'],
    ['a repeated weekday', [TUESDAY_HOURS, TUESDAY_HOURS], 'invalid_bookable_hours'],
    [
      'an end before the start',
      [{ ...TUESDAY_HOURS, endMinute: 8 * 60 }],
      'invalid_bookable_hours',
    ],
    ['a start at 09:15', [{ ...TUESDAY_HOURS, startMinute: 555 }], 'invalid_bookable_hours'],
    ['a null day', [null], 'invalid_request'],
  ])('refuses %s', async (_description, bookableHours, expectedReason) => {
    const { updateSpace } = await setUpSpace();

    await expectRefusal(updateSpace({ bookableHours }), 'invalid-argument', expectedReason);
  });

  it('refuses a residential space', async () => {
    const { updateSpace } = await setUpSpace({ kind: 'residential' });

    await expectRefusal(
      updateSpace({ bookableHours: [TUESDAY_HOURS] }),
      'failed-precondition',
      'residential_space'
    );
  });
});

describe('updateSpace with receptionPhone', () => {
  it.each([
    ['(11) 3333-4444', '+551133334444'],
    ['11 98765 4321', '+5511987654321'],
    [' ', null],
  ])('stores "%s" as %s', async (receptionPhone, expected) => {
    const { updateSpace, readSpace } = await setUpSpace({ receptionPhone: '+551130000000' });

    await updateSpace({ receptionPhone });

    expect(await readSpace()).toMatchObject({ receptionPhone: expected });
  });

  it('refuses a number without an area code', async () => {
    const { updateSpace } = await setUpSpace();

    await expectRefusal(
      updateSpace({ receptionPhone: '3333-4444' }),
      'invalid-argument',
      'invalid_reception_phone'
    );
  });

  it('keeps the number out of the audit entry', async () => {
    const { server, updateSpace } = await setUpSpace();

    await updateSpace({ receptionPhone: '(11) 3333-4444' });

    const [entry] = await server.listDocuments('auditEntries');
    expect(entry.changes).toEqual({ hasReceptionPhone: true });
  });

  it('advances the LockState of a door with a lock, which makes phones fetch the number', async () => {
    const { server, door, updateSpace } = await setUpSpace();
    await insertLock(server, door);
    const { version } = await server.readDocument('lockStates', door.id);

    await updateSpace({ receptionPhone: '(11) 3333-4444' });

    expect(await server.readDocument('lockStates', door.id)).toMatchObject({
      version: version + 1,
    });
  });
});
