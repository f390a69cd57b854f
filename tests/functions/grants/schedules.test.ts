import { createSharingScenario, OFFICE_HOURS } from './sharingScenario';
import { insertShare } from '../../../dev/fixtures/documents';
import { parseSaoPauloTime } from '../../support/builders';
import { openOverBluetooth } from '../../support/lockConnection';
import { expectRefusal } from '../../support/testServer';

const TUESDAY_NIGHT = { weekdays: [2], startMinute: 22 * 60, endMinute: 2 * 60 };

describe('a share for Tuesday 22:00–02:00', () => {
  async function createNightShareScenario() {
    const scenario = await createSharingScenario();
    const grantId = await scenario.createShare({ schedule: TUESDAY_NIGHT });
    await scenario.respondInvitation(grantId, 'accept');
    return { ...scenario, grantId };
  }

  it('opens offline on Wednesday at 01:00', async () => {
    const { server, guest, simulator, fetchKey } = await createNightShareScenario();
    server.setTime(parseSaoPauloTime('2027-03-02T12:00'));
    const cachedKey = await fetchKey(guest);

    server.setTime(parseSaoPauloTime('2027-03-03T01:00'));

    expect(await openOverBluetooth(simulator, cachedKey)).toMatchObject({ status: 'opened' });
  });

  it('is denied by the lock on Tuesday at 01:00', async () => {
    const { server, guest, simulator, fetchKey } = await createNightShareScenario();

    server.setTime(parseSaoPauloTime('2027-03-02T01:00'));

    expect(await openOverBluetooth(simulator, await fetchKey(guest))).toEqual({
      status: 'denied',
      reason: 'outside_window',
    });
  });

  it('is refused by the server on Tuesday at 01:00', async () => {
    const { server, guest, grantId, openOverInternet } = await createNightShareScenario();

    server.setTime(parseSaoPauloTime('2027-03-02T01:00'));

    await expectRefusal(
      openOverInternet(guest, { id: grantId }),
      'failed-precondition',
      'grant_outside_schedule'
    );
  });
});

describe('setGrantSchedule', () => {
  async function createScheduleScenario() {
    const scenario = await createSharingScenario();
    const { server, manager, grant } = scenario;
    const setSchedule = (schedule, { caller = manager, grantId = grant.id } = {}) =>
      server.callAs(caller, 'setGrantSchedule', { grantId, schedule });
    return { ...scenario, setSchedule };
  }

  it('makes the lock refuse a token from before the restriction', async () => {
    const { member, simulator, setSchedule, fetchKey, relayRecords } =
      await createScheduleScenario();
    const cachedKey = await fetchKey(member);

    await setSchedule(OFFICE_HOURS);
    await relayRecords(member, await fetchKey(member));

    expect(await openOverBluetooth(simulator, cachedKey)).toMatchObject({
      reason: 'grant_reduced',
    });
  });

  it('clears a schedule without invalidating tokens', async () => {
    const { grant, setSchedule, readGrant } = await createScheduleScenario();
    await setSchedule(OFFICE_HOURS);

    await setSchedule(null);

    expect(await readGrant(grant.id)).toMatchObject({ schedule: null, revision: 1 });
  });

  it('limits shares at every depth', async () => {
    const { server, guest, insertColleague, setSchedule, readGrant } =
      await createScheduleScenario();
    const { share } = await insertColleague();
    const schedule = { weekdays: [5, 6], startMinute: 7 * 60, endMinute: 11 * 60 };
    const nestedShare = await insertShare(server, share, guest, { schedule });

    await setSchedule(OFFICE_HOURS);

    expect(await readGrant(share.id)).toMatchObject({ schedule: OFFICE_HOURS, revision: 1 });
    expect(await readGrant(nestedShare.id)).toMatchObject({
      schedule: { weekdays: [5], startMinute: 9 * 60, endMinute: 11 * 60 },
      revision: 1,
    });
  });

  it('revokes a share that has no hours left', async () => {
    const { insertColleague, setSchedule, readGrant } = await createScheduleScenario();
    const { share } = await insertColleague({ schedule: TUESDAY_NIGHT });

    await setSchedule(OFFICE_HOURS);

    expect(await readGrant(share.id)).toMatchObject({ status: 'revoked' });
  });

  it('leaves a share within the new hours unchanged', async () => {
    const { insertColleague, setSchedule, readGrant } = await createScheduleScenario();
    const { share } = await insertColleague({ schedule: { ...OFFICE_HOURS, weekdays: [2] } });

    await setSchedule(OFFICE_HOURS);

    expect(await readGrant(share.id)).toEqual(share);
  });

  it('notifies and logs once when repeated', async () => {
    const { server, member, setSchedule, listUserDocuments } = await createScheduleScenario();

    await setSchedule(OFFICE_HOURS);
    await setSchedule(OFFICE_HOURS);

    expect(await listUserDocuments('notifications', member)).toMatchObject([
      { topic: 'key_changed' },
    ]);
    expect(await server.listDocuments('auditEntries')).toMatchObject([
      { action: 'grant_updated', changes: { schedule: OFFICE_HOURS } },
    ]);
  });

  it('refuses a request without the schedule field', async () => {
    const { setSchedule } = await createScheduleScenario();

    await expectRefusal(setSchedule(undefined), 'invalid-argument', 'invalid_request');
  });

  it("refuses the grant's holder", async () => {
    const { member, setSchedule } = await createScheduleScenario();

    await expectRefusal(setSchedule(null, { caller: member }), 'permission-denied', 'not_manager');
  });

  it('refuses a share, which could then exceed its parent', async () => {
    const { insertColleague, setSchedule } = await createScheduleScenario();
    const { share } = await insertColleague();

    await expectRefusal(
      setSchedule(null, { grantId: share.id }),
      'invalid-argument',
      'invalid_request'
    );
  });
});
