import { startAllowance } from '../../../functions/src/credits/creditLedger';
import { runTransaction } from '../../../functions/src/runtime/transaction';
import { buildTestMembership, parseSaoPauloTime } from '../../support/builders';
import { createTestServer } from '../../support/testServer';
import { createBookingScenario } from '../bookings/bookingScenario';

const APRIL_START = parseSaoPauloTime('2027-04-01T00:00');

/** A member with 100 non-expiring minutes and a monthly allowance of 120. */
async function setUpAllowance() {
  const scenario = await createBookingScenario({ creditMinutes: 100 });
  const { server, space, manager, member } = scenario;

  function setAllowance(monthlyAllowanceMinutes) {
    const request = { spaceId: space.id, userId: member.userId, monthlyAllowanceMinutes };
    return server.callAs(manager, 'setMonthlyAllowance', request);
  }
  function runRenewalAt(time) {
    server.setTime(time);
    return server.runJob('renewAllowances');
  }

  await setAllowance(120);
  server.advanceTime(1000);
  return { ...scenario, setAllowance, runRenewalAt };
}

describe('setMonthlyAllowance', () => {
  it('grants the first allowance at once', async () => {
    const { readMembership } = await setUpAllowance();

    expect(await readMembership()).toMatchObject({
      creditMinutes: 220,
      allowanceMinutes: 120,
      allowanceRenewsAt: APRIL_START,
    });
  });

  it('does not refill a spent allowance when repeated', async () => {
    const { bookRoom, setAllowance } = await setUpAllowance();
    await bookRoom('10:00-12:00');

    expect(await setAllowance(120)).toEqual({ creditMinutes: 100 });
  });

  it('ends the allowance with 0', async () => {
    const { setAllowance, readMembership } = await setUpAllowance();

    await setAllowance(0);

    expect(await readMembership()).toMatchObject({ creditMinutes: 100, allowanceRenewsAt: null });
  });

  it('logs the action', async () => {
    const { server } = await setUpAllowance();

    expect(await server.listDocuments('auditEntries')).toMatchObject([
      { action: 'allowance_changed', changes: { monthlyAllowanceMinutes: 120 } },
    ]);
  });
});

describe('renewAllowances', () => {
  it('expires the unused allowance and grants the next', async () => {
    const { bookRoom, runRenewalAt, listUserDocuments } = await setUpAllowance();
    await bookRoom('10:00-10:30');

    await runRenewalAt(APRIL_START);

    expect((await listUserDocuments('creditEntries')).slice(-2)).toMatchObject([
      { kind: 'allowance_expired', deltaMinutes: -90, balanceMinutes: 100 },
      { kind: 'allowance_granted', deltaMinutes: 120, balanceMinutes: 220 },
    ]);
  });

  it("does nothing before midnight in the space's zone", async () => {
    const { bookRoom, runRenewalAt, readBalance } = await setUpAllowance();
    await bookRoom('10:00-12:00');

    await runRenewalAt(APRIL_START - 1);

    expect(await readBalance()).toBe(100);
  });

  it('renews once when two runs overlap', async () => {
    const { runRenewalAt, listUserDocuments } = await setUpAllowance();

    await Promise.all([runRenewalAt(APRIL_START), runRenewalAt(APRIL_START)]);

    const entries = await listUserDocuments('creditEntries');
    expect(entries.filter(({ createdAt }) => createdAt >= APRIL_START)).toHaveLength(2);
  });

  it('does not renew again when it runs after a booking in the new month', async () => {
    const { server, bookRoom, runRenewalAt, readMembership } = await setUpAllowance();
    server.setTime(APRIL_START);
    await bookRoom('10:00-11:00', { date: '2027-04-05' });

    await runRenewalAt(parseSaoPauloTime('2027-04-02T00:00'));

    expect(await readMembership()).toMatchObject({ creditMinutes: 160, allowanceMinutes: 60 });
  });

  it("ends a removed member's allowance", async () => {
    const { updateMembership, runRenewalAt, readMembership } = await setUpAllowance();
    await updateMembership({ status: 'removed' });

    await runRenewalAt(APRIL_START);

    expect(await readMembership()).toMatchObject({ creditMinutes: 100, allowanceRenewsAt: null });
  });

  it('renews more members than one transaction holds', async () => {
    const server = createTestServer();
    await runTransaction(server, async (scope) => {
      for (let index = 0; index < 120; index += 1) {
        const membership = startAllowance(
          scope,
          buildTestMembership({ userId: `user-${index}` }),
          60
        );
        scope.transaction.create(server.collections.memberships.doc(membership.id), membership);
      }
    });
    server.setTime(APRIL_START);

    await server.runJob('renewAllowances');

    expect(await server.listDocuments('memberships')).toMatchObject(
      Array(120).fill({
        creditMinutes: 60,
        allowanceRenewsAt: parseSaoPauloTime('2027-05-01T00:00'),
      })
    );
  });
});

describe('a booking paid with 120 allowance minutes and 60 non-expiring minutes', () => {
  it.each([
    ['member', '2027-03-31T12:00', { creditMinutes: 220, allowanceMinutes: 120 }, 180],
    ['member', '2027-04-01T12:00', { creditMinutes: 220, allowanceMinutes: 120 }, 60],
    ['manager', '2027-04-01T12:00', { creditMinutes: 340, allowanceMinutes: 240 }, 180],
  ])('cancelled by the %s on %s leaves %j', async (role, localTime, expected, refundedMinutes) => {
    const scenario = await setUpAllowance();
    const bookingId = await scenario.bookRoom('10:00-13:00', { date: '2027-04-20' });
    await scenario.runRenewalAt(parseSaoPauloTime(localTime));

    const response = await scenario.server.callAs(scenario[role], 'cancelBooking', { bookingId });

    expect(response).toEqual({ refundedMinutes });
    expect(await scenario.readMembership()).toMatchObject(expected);
  });
});
