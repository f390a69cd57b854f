import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@soleira/domain';
import { decodeBase64, encodeBase64 } from '@soleira/lock-protocol';

import { insertDoor } from '../../../dev/fixtures/documents';
import { insertLock } from '../../../dev/fixtures/locks';
import { openOverBluetooth } from '../../support/lockConnection';
import { createLockScenario } from '../../support/lockScenario';
import { INITIAL_TIME } from '../../support/testServer';

async function createUploadScenario() {
  const scenario = await createLockScenario();
  const { member, grant, lock, simulator } = scenario;
  const key = await scenario.fetchKey(member);
  const event = {
    attemptId: randomUUID(),
    grantId: grant.id,
    lockId: lock.id,
    channel: 'ble',
    result: 'timeout',
    at: INITIAL_TIME,
  };

  async function createReceipts(receiptCount, keyFields) {
    const receipts = [];
    while (receipts.length < receiptCount) {
      receipts.push((await openOverBluetooth(simulator, { ...key, ...keyFields })).receipt);
    }
    return receipts;
  }
  return { ...scenario, key, event, createReceipts };
}

describe('uploaded receipts', () => {
  it('logs an opening that another phone carried once, against the user who made it', async () => {
    const { server, member, key, insertGuest, fetchKey, createReceipts, relayRecords, listEvents } =
      await createUploadScenario();
    const { guest, share } = await insertGuest();
    await createReceipts(1, await fetchKey(guest));

    server.advanceTime(HOUR_MS);
    await relayRecords(member, key);
    await relayRecords(member, key);

    expect(await listEvents()).toMatchObject([
      {
        userId: guest.userId,
        grantId: share.id,
        sharedBy: member.userId,
        channel: 'ble',
        confirmed: true,
        at: INITIAL_TIME,
      },
    ]);
  });

  it('logs each opening of a phone that reuses its attemptId', async () => {
    const { member, createReceipts, uploadItems, listEvents } = await createUploadScenario();
    const receipts = await createReceipts(3, { attemptId: randomUUID() });

    await uploadItems(member, { receipts: receipts.slice(0, 2) });
    await uploadItems(member, { receipts: [...receipts, ...receipts] });

    expect((await listEvents()).map(({ sequence }) => sequence).sort()).toEqual([1, 2, 3]);
  });

  it.each([
    ['events', 'receipts'],
    ['receipts', 'events'],
  ])(
    'keeps only the confirmed event of an attempt when %s arrive before %s',
    async (...listNames) => {
      const { member, event, createReceipts, uploadItems, listEvents } =
        await createUploadScenario();
      const lists = {
        events: [event],
        receipts: await createReceipts(1, { attemptId: event.attemptId }),
      };

      for (const name of listNames) await uploadItems(member, { [name]: lists[name] });

      expect(await listEvents()).toMatchObject([{ result: 'opened', confirmed: true }]);
    }
  );

  it('drains a backlog of 60 receipts in three visits', async () => {
    const { member, fetchKey, createReceipts, relayRecords, listEvents } =
      await createUploadScenario();
    await createReceipts(60);

    for (let visitIndex = 0; visitIndex < 3; visitIndex++)
      await relayRecords(member, await fetchKey(member));

    expect(await listEvents()).toHaveLength(60);
  });

  it('records a gap in the sequence on the lock', async () => {
    const { member, createReceipts, uploadItems, readLock } = await createUploadScenario();
    const receipts = await createReceipts(4);

    await uploadItems(member, { receipts: [receipts[0], receipts[3]] });

    expect((await readLock()).receiptGaps).toEqual([{ firstSequence: 2, lastSequence: 3 }]);
  });

  it('closes a gap on the next visit', async () => {
    const { member, fetchKey, createReceipts, uploadItems, relayRecords, readLock } =
      await createUploadScenario();
    await uploadItems(member, { receipts: (await createReceipts(4)).slice(3) });

    await relayRecords(member, await fetchKey(member));

    expect(await readLock()).toMatchObject({ receiptGaps: [], lastReceiptSequence: 4 });
  });

  it("tells the sharer of a guest's first opening only", async () => {
    const { server, member, door, insertGuest, fetchKey, createReceipts, uploadItems } =
      await createUploadScenario();
    const { guest } = await insertGuest();

    for (const receipt of await createReceipts(2, await fetchKey(guest)))
      await uploadItems(guest, { receipts: [receipt] });

    expect(await server.listDocuments('notifications')).toMatchObject([
      {
        userId: member.userId,
        topic: 'guest_arrived',
        refId: door.id,
        body: 'Main entrance · Mon, 1 Mar, 09:00',
      },
    ]);
  });

  it('rejects an altered, a malformed and an oversized receipt, and stores the rest', async () => {
    const { member, createReceipts, uploadItems, listEvents } = await createUploadScenario();
    const [firstReceipt, secondReceipt] = await createReceipts(2);
    const bytes = decodeBase64(firstReceipt);
    const alteredReceipt = encodeBase64(bytes.with(40, bytes[40] ^ 1));

    const response = await uploadItems(member, {
      receipts: [alteredReceipt, '%', 'A'.repeat(100_000), secondReceipt],
    });

    expect(response.receipts).toEqual(['rejected', 'rejected', 'rejected', 'stored']);
    expect(await listEvents()).toMatchObject([{ sequence: 2 }]);
  });
});

describe('uploaded events', () => {
  it('are unconfirmed and belong to the caller, whatever they claim', async () => {
    const { member, manager, event, uploadItems, listEvents } = await createUploadScenario();

    await uploadItems(member, {
      events: [
        { ...event, result: 'opened', confirmed: true, sequence: 1, userId: manager.userId },
      ],
    });

    expect(await listEvents()).toMatchObject([
      { confirmed: false, sequence: null, userId: member.userId },
    ]);
  });

  it('are accepted after the grant was revoked', async () => {
    const { member, grant, event, revokeGrant, uploadItems } = await createUploadScenario();

    await revokeGrant(grant);

    expect((await uploadItems(member, { events: [event] })).events).toEqual(['stored']);
  });

  it("are rejected for another user's grant", async () => {
    const { manager, event, uploadItems } = await createUploadScenario();

    expect((await uploadItems(manager, { events: [event] })).events).toEqual(['rejected']);
  });

  it("are rejected for another door's lock", async () => {
    const { server, space, member, event, uploadItems } = await createUploadScenario();
    const { lock } = await insertLock(server, await insertDoor(server, space));

    expect((await uploadItems(member, { events: [{ ...event, lockId: lock.id }] })).events).toEqual(
      ['rejected']
    );
  });

  it('are stored beside malformed ones', async () => {
    const { member, event, uploadItems } = await createUploadScenario();

    const response = await uploadItems(member, {
      events: [{ ...event, at: 'yesterday' }, 7, event],
    });

    expect(response.events).toEqual(['rejected', 'rejected', 'stored']);
  });
});
