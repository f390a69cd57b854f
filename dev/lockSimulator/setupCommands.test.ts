import { randomUUID } from 'node:crypto';

import { DEFAULT_LOCK_SETTINGS, SETUP_TOKEN_LIFETIME_MS } from '@soleira/domain';
import { configureWifi, scanWifiNetworks, testActuation } from '@soleira/lock-protocol/phone';

import { SAMPLE_WIFI_NETWORK } from './LockSimulator';
import {
  connectOverBluetooth,
  connectOverLocalHttp,
  connectOverTransport,
  createRecordingTransport,
  signal,
} from '../../tests/support/lockConnection';
import { createPairedSimulator } from '../../tests/support/pairedSimulator';

const TEST_PARAMETERS = {
  attemptId: randomUUID(),
  settings: { ...DEFAULT_LOCK_SETTINGS, pulseMs: 800 },
};

describe.each([
  ['Bluetooth', connectOverBluetooth],
  ['the local network', connectOverLocalHttp],
])('set-up commands over %s', (_label, connectToSimulator) => {
  async function connectAsManager() {
    const paired = createPairedSimulator();
    return {
      ...paired,
      access: paired.issueSetupAccess(),
      connection: await connectToSimulator(paired.simulator),
    };
  }

  it('actuates with the settings under test', async () => {
    const { simulator, connection, access } = await connectAsManager();

    await testActuation(connection, access, TEST_PARAMETERS, signal);

    expect(simulator.actuations).toMatchObject([{ grantId: null, settings: { pulseMs: 800 } }]);
  });

  it('denies a test pulse above 5000 ms', async () => {
    const { connection, access } = await connectAsManager();
    const settings = { ...DEFAULT_LOCK_SETTINGS, pulseMs: 5001 };

    const result = await testActuation(
      connection,
      access,
      { ...TEST_PARAMETERS, settings },
      signal
    );

    expect(result.status).toBe('denied');
  });

  it('lists the networks in range', async () => {
    const { connection, access } = await connectAsManager();

    expect((await scanWifiNetworks(connection, access, signal)).ssids).toEqual([
      SAMPLE_WIFI_NETWORK.ssid,
    ]);
  });

  it.each([
    ['connected', SAMPLE_WIFI_NETWORK],
    ['wrong_password', { ...SAMPLE_WIFI_NETWORK, password: 'incorreta' }],
    ['network_not_found', { ssid: 'Recepção', password: '' }],
  ])('answers Wi-Fi credentials with %s', async (expectedStatus, network) => {
    const { connection, access } = await connectAsManager();

    expect(await configureWifi(connection, access, network, signal)).toEqual({
      status: expectedStatus,
    });
  });

  it.each([
    ['testActuation', testActuation, TEST_PARAMETERS],
    ['configureWifi', configureWifi, SAMPLE_WIFI_NETWORK],
  ])("denies %s with a member's token", async (_name, sendCommand, parameters) => {
    const { connection, issueKey } = await connectAsManager();

    expect(await sendCommand(connection, issueKey(), parameters, signal)).toEqual({
      status: 'denied',
      reason: 'command_not_permitted',
    });
  });

  it('denies an expired set-up token', async () => {
    const { connection, access, advanceTime } = await connectAsManager();

    advanceTime(SETUP_TOKEN_LIFETIME_MS);

    expect(await testActuation(connection, access, TEST_PARAMETERS, signal)).toEqual({
      status: 'denied',
      reason: 'token_expired',
    });
  });
});

it('encrypts the Wi-Fi password', async () => {
  const { simulator, issueSetupAccess } = createPairedSimulator();
  const transport = createRecordingTransport(simulator.createBluetoothTransport());

  await configureWifi(
    await connectOverTransport(transport),
    issueSetupAccess(),
    SAMPLE_WIFI_NETWORK,
    signal
  );

  const transmittedBytes = Buffer.concat(transport.packets.map(({ packet }) => packet));
  expect(transmittedBytes.includes(SAMPLE_WIFI_NETWORK.password)).toBe(false);
});
