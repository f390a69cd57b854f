import { randomUUID } from 'node:crypto';

import { expectRefusal } from '../../support/testServer';
import { createBookingScenario } from '../bookings/bookingScenario';

async function setUpAdjustment(options) {
  const scenario = await createBookingScenario(options);
  const { server, space, manager, member } = scenario;
  const request = {
    requestId: randomUUID(),
    spaceId: space.id,
    userId: member.userId,
    deltaMinutes: 120,
    note: 'Invoice 42',
  };
  const adjustCredits = (fields) =>
    server.callAs(manager, 'adjustCredits', { ...request, ...fields });
  return { ...scenario, adjustCredits };
}

describe('adjustCredits', () => {
  it.each([
    [120, 720],
    [-600, 0],
  ])('by %d changes a balance of 600 to %d', async (deltaMinutes, creditMinutes) => {
    const { adjustCredits, readBalance } = await setUpAdjustment();

    expect(await adjustCredits({ deltaMinutes })).toEqual({ creditMinutes });
    expect(await readBalance()).toBe(creditMinutes);
  });

  it('records the note in the ledger', async () => {
    const { adjustCredits, listUserDocuments } = await setUpAdjustment();

    await adjustCredits({ note: ' Invoice 42\n' });

    const entries = await listUserDocuments('creditEntries');
    expect(entries.at(-1)).toMatchObject({ kind: 'adjustment', note: 'Invoice 42' });
  });

  it('logs the action', async () => {
    const { server, member, adjustCredits } = await setUpAdjustment();

    await adjustCredits({ deltaMinutes: 120 });

    expect(await server.listDocuments('auditEntries')).toMatchObject([
      { action: 'credits_adjusted', targetUserId: member.userId, changes: { deltaMinutes: 120 } },
    ]);
  });

  it('applies a repeated request once', async () => {
    const { adjustCredits, readBalance } = await setUpAdjustment();

    await adjustCredits({ deltaMinutes: 120 });
    await adjustCredits({ deltaMinutes: 120 });

    expect(await readBalance()).toBe(720);
  });

  it('refuses a deduction above the balance', async () => {
    const { adjustCredits } = await setUpAdjustment();

    await expectRefusal(
      adjustCredits({ deltaMinutes: -601 }),
      'failed-precondition',
      'negative_balance'
    );
  });

  it.each([{ deltaMinutes: 0 }, { deltaMinutes: 1.5 }, { note: '  ' }])(
    'refuses %j',
    async (fields) => {
      const { adjustCredits } = await setUpAdjustment();

      await expectRefusal(adjustCredits(fields), 'invalid-argument', 'invalid_request');
    }
  );

  it('refuses a residential space', async () => {
    const { adjustCredits } = await setUpAdjustment({ spaceFields: { kind: 'residential' } });

    await expectRefusal(adjustCredits(), 'failed-precondition', 'residential_space');
  });
});
