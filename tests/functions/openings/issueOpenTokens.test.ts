import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@soleira/domain';
import { correctLockClock, openLock, planClockCorrection } from '@soleira/lock-protocol/phone';

import { insertDoor, insertGrant, insertUser } from '../../../dev/fixtures/documents';
import { parseSaoPauloTime } from '../../support/builders';
import { connectOverBluetooth, openOverBluetooth, signal } from '../../support/lockConnection';
import { createLockScenario } from '../../support/lockScenario';
import { expectRefusal, INITIAL_TIME } from '../../support/testServer';

describe('issueOpenTokens', () => {
  it.each([
    ['24 h after issue', null, INITIAL_TIME + DAY_MS],
    ["at the grant's earlier end", INITIAL_TIME + HOUR_MS, INITIAL_TIME + HOUR_MS],
  ])('issues a token that expires %s', async (_label, endsAt, expectedExpiresAt) => {
    const { insertGuest, fetchKey } = await createLockScenario();
    const { guest } = await insertGuest({ endsAt });

    expect((await fetchKey(guest)).token.expiresAt).toBe(expectedExpiresAt);
  });

  it.each([
    ['pending', { status: 'pending' }],
    ['suspended', { suspendedUserIds: [randomUUID()] }],
    ['past its end', { endsAt: INITIAL_TIME }],
    ['24 h from its start', { startsAt: INITIAL_TIME + DAY_MS }],
  ])('issues no token for a grant that is %s', async (_label, shareFields) => {
    const { insertGuest, fetchKey } = await createLockScenario();
    const { guest } = await insertGuest(shareFields);

    expect((await fetchKey(guest)).token).toBeUndefined();
  });

  it('skips a door without a lock', async () => {
    const { server, space, member, grant } = await createLockScenario();
    await insertGrant(server, member, await insertDoor(server, space));

    expect((await server.callAs(member, 'issueOpenTokens')).tokens).toMatchObject([
      { grantId: grant.id },
    ]);
  });

  it('returns what the phone needs offline', async () => {
    const receptionPhone = '+551133334444';
    const { member, door, lock, fetchKey } = await createLockScenario({
      hasWifi: true,
      spaceFields: { receptionPhone },
    });

    expect(await fetchKey(member)).toMatchObject({
      doorId: door.id,
      bleId: lock.bleId,
      wifiConnected: true,
      receptionPhone,
    });
  });

  it("marks only a guest's token when the door disallows guests over the internet", async () => {
    const { member, insertGuest, fetchKey } = await createLockScenario({
      doorFields: { allowsGuestInternetOpening: false },
    });
    const { guest } = await insertGuest();

    const keys = await Promise.all([fetchKey(member), fetchKey(guest)]);

    expect(keys.map(({ token }) => token.allowsInternetOpening)).toEqual([true, false]);
  });
});

describe('a cached token', () => {
  it.each([
    ['Tuesday', '2027-03-02T00:30', '2027-03-02T01:00', 'denied'],
    ['Wednesday', '2027-03-02T12:00', '2027-03-03T01:00', 'opened'],
  ])(
    'for Tuesdays 22:00–02:00 is judged by the lock on %s at 01:00',
    async (_day, issueTime, openingTime, expectedStatus) => {
      const { server, simulator, insertGuest, fetchKey } = await createLockScenario();
      const { guest } = await insertGuest({
        schedule: { weekdays: [2], startMinute: 22 * 60, endMinute: 2 * 60 },
      });
      server.setTime(parseSaoPauloTime(issueTime));
      const key = await fetchKey(guest);

      server.setTime(parseSaoPauloTime(openingTime));

      expect((await openOverBluetooth(simulator, key)).status).toBe(expectedStatus);
    }
  );

  it.each([
    ['2027-03-02T07:49', 'denied'],
    ['2027-03-02T07:50', 'opened'],
  ])('fetched the day before a 07:50 start is at %s %s', async (openingTime, expectedStatus) => {
    const { server, simulator, insertGuest, fetchKey } = await createLockScenario();
    const { guest } = await insertGuest({ startsAt: parseSaoPauloTime('2027-03-02T07:50') });
    const key = await fetchKey(guest);

    server.setTime(parseSaoPauloTime(openingTime));

    expect((await openOverBluetooth(simulator, key)).status).toBe(expectedStatus);
  });
});

describe('signLockTime', () => {
  it('lets a 09:50 key open at 09:50 a lock whose clock is 5 min slow', async () => {
    const { server, lock, simulator, insertGuest, fetchKey } = await createLockScenario();
    const startsAt = parseSaoPauloTime('2027-03-01T09:50');
    const { guest } = await insertGuest({ startsAt });
    const key = await fetchKey(guest);
    server.setTime(startsAt);
    simulator.setClockOffset(-5 * MINUTE_MS);
    const connection = await connectOverBluetooth(simulator);

    const plan = planClockCorrection(connection, key.token, server.getTime());
    await correctLockClock(
      connection,
      (nonce) => server.callAs(guest, 'signLockTime', { lockId: lock.id, nonce }),
      signal
    );
    const result = await openLock(connection, { ...key, attemptId: randomUUID() }, signal);

    expect([plan, result.status]).toEqual(['before_command', 'opened']);
  });

  it('refuses a user with neither a grant nor a membership', async () => {
    const { server, lock } = await createLockScenario();
    const request = { lockId: lock.id, nonce: 'AAAAAAAAAAAAAAAAAAAAAA==' };

    await expectRefusal(
      server.callAs(await insertUser(server), 'signLockTime', request),
      'permission-denied',
      'not_member'
    );
  });
});
