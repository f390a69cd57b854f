import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS } from '@soleira/domain';
import { openLock } from '@soleira/lock-protocol/phone';

import {
  connectOverBluetooth,
  connectOverLocalHttp,
  connectOverTransport,
  createRecordingTransport,
  openOverBluetooth,
  openOverTransport,
  signal,
} from '../../tests/support/lockConnection';
import { createPairedSimulator, START_TIME } from '../../tests/support/pairedSimulator';

/** Passes each packet that the phone writes through `writePacket(link, packet)`. */
function interceptWrites(transport, writePacket) {
  return {
    async connect(listener, connectSignal) {
      const link = await transport.connect(listener, connectSignal);
      return { ...link, write: (packet) => writePacket(link, packet) };
    },
  };
}

describe('opening over Bluetooth', () => {
  it.each([23, 185])(
    'takes one request and one response after the greeting at MTU %d',
    async (mtu) => {
      const { simulator, issueKey } = createPairedSimulator();
      const transport = createRecordingTransport(simulator.createBluetoothTransport({ mtu }));

      const result = await openOverTransport(transport, issueKey());

      const senders = transport.packets.map(({ sender }) => sender);
      expect(result.status).toBe('opened');
      expect(senders.filter((sender, index) => sender !== senders[index - 1])).toEqual([
        'lock',
        'phone',
        'lock',
      ]);
    }
  );

  it('opens repeatedly with one token', async () => {
    const { simulator, issueKey } = createPairedSimulator();
    const key = issueKey();

    await openOverBluetooth(simulator, key);
    await openOverBluetooth(simulator, key);

    expect(simulator.actuations).toHaveLength(2);
  });

  it('ignores a recorded request on a new connection', async () => {
    const { simulator, issueKey } = createPairedSimulator();
    const transport = createRecordingTransport(simulator.createBluetoothTransport());
    await openOverTransport(transport, issueKey());

    const link = await simulator
      .createBluetoothTransport()
      .connect({ onPacket: jest.fn() }, signal);
    for (const { packet } of transport.packets.filter(({ sender }) => sender === 'phone'))
      await link.write(packet);

    expect(simulator.actuations).toHaveLength(1);
  });

  it('ignores a request that is repeated on its own connection', async () => {
    const { simulator, issueKey } = createPairedSimulator();
    const transport = interceptWrites(
      simulator.createBluetoothTransport({ mtu: 247 }),
      async (link, packet) => {
        await link.write(packet);
        await link.write(packet);
      }
    );

    await openOverTransport(transport, issueKey());

    expect(simulator.actuations).toHaveLength(1);
  });

  it('refuses a request in which any one byte is altered', async () => {
    const { simulator, issueKey } = createPairedSimulator();
    const key = issueKey();
    const recording = createRecordingTransport(simulator.createBluetoothTransport({ mtu: 247 }));
    await openOverTransport(recording, key);
    const frameLength = recording.packets.find(({ sender }) => sender === 'phone').packet.length;

    for (let index = 2; index < frameLength; index++) {
      const transport = interceptWrites(
        simulator.createBluetoothTransport({ mtu: 247 }),
        (link, packet) => link.write(packet.with(index, packet[index] ^ 1))
      );
      await expect(openOverTransport(transport, key)).rejects.toMatchObject({
        code: 'request_refused',
      });
    }

    expect(simulator.actuations).toHaveLength(1);
  });

  it.each([
    ["another lock's key", () => createPairedSimulator().issueKey()],
    ['a token for another lockId', (issueKey) => issueKey({ lockId: randomUUID() })],
    [
      "a token with another device's key",
      (issueKey) => ({ ...issueKey(), deviceKey: issueKey().deviceKey }),
    ],
  ])('refuses %s', async (_label, buildKey) => {
    const { simulator, issueKey } = createPairedSimulator();

    await expect(openOverBluetooth(simulator, buildKey(issueKey))).rejects.toMatchObject({
      code: 'request_refused',
    });
    expect(simulator.actuations).toEqual([]);
  });

  it('does not take a recorded response as an acknowledgement', async () => {
    const { simulator, issueKey } = createPairedSimulator();
    const key = issueKey();
    const recording = createRecordingTransport(simulator.createBluetoothTransport());
    await openOverTransport(recording, key);
    const replayTransport = {
      async connect(listener) {
        for (const { sender, packet } of recording.packets)
          if (sender === 'lock') listener.onPacket(packet);
        return { maxPacketLength: 20, write: jest.fn(), close: jest.fn() };
      },
    };

    await expect(openOverTransport(replayTransport, key)).rejects.toMatchObject({
      code: 'authentication_failed',
    });
  });

  it.each([
    [HOUR_MS - 1, { reason: 'outside_window' }],
    [HOUR_MS, { status: 'opened' }],
    [2 * HOUR_MS, { reason: 'outside_window' }],
    [DAY_MS, { reason: 'token_expired' }],
  ])(
    'at %d ms after issue, answers a token for the second hour with %o',
    async (elapsedMs, expected) => {
      const { simulator, issueKey, advanceTime } = createPairedSimulator();
      const key = issueKey({
        validWindows: [{ startsAt: START_TIME + HOUR_MS, endsAt: START_TIME + 2 * HOUR_MS }],
      });

      advanceTime(elapsedMs);

      expect(await openOverBluetooth(simulator, key)).toMatchObject(expected);
    }
  );

  it('denies a command that arrives more than 10 s after the greeting', async () => {
    const { simulator, issueKey, advanceTime } = createPairedSimulator();
    const connection = await connectOverBluetooth(simulator);

    advanceTime(10_001);
    const result = await openLock(connection, { ...issueKey(), attemptId: randomUUID() }, signal);

    expect(result).toEqual({ status: 'denied', reason: 'command_expired' });
  });

  it('denies an OpenToken on the local network', async () => {
    const { simulator, issueKey } = createPairedSimulator();
    const connection = await connectOverLocalHttp(simulator);

    const result = await openLock(connection, { ...issueKey(), attemptId: randomUUID() }, signal);

    expect(result).toEqual({ status: 'denied', reason: 'command_not_permitted' });
  });

  it('stops writing a command when its signal aborts', async () => {
    const { simulator, issueKey } = createPairedSimulator();
    const controller = new AbortController();
    const writePacket = jest.fn(async () => controller.abort());
    const connection = await connectOverTransport(
      interceptWrites(simulator.createBluetoothTransport({ mtu: 23 }), writePacket)
    );

    const opening = openLock(
      connection,
      { ...issueKey(), attemptId: randomUUID() },
      controller.signal
    );

    await expect(opening).rejects.toMatchObject({ code: 'aborted' });
    expect(writePacket).toHaveBeenCalledTimes(1);
  });

  it('reports a restart that interrupts the wait for the acknowledgement', async () => {
    const { simulator, issueKey } = createPairedSimulator();
    simulator.faults.dropsAcknowledgement = true;
    const transport = interceptWrites(
      simulator.createBluetoothTransport({ mtu: 247 }),
      async (link, packet) => {
        await link.write(packet);
        simulator.restart();
      }
    );

    await expect(openOverTransport(transport, issueKey())).rejects.toMatchObject({
      code: 'disconnected',
    });
  });
});
