import { isGrantLive, MINUTE_MS } from '@soleira/domain';

import { createFaultyNetwork } from './faultyNetwork';
import { createFaultyTransport } from './faultyTransport';
import { insertSimulatedSpace } from './simulatedSpace';
import { createHeadlessPhone } from '../../../dev/fakes/createHeadlessPhone';
import { createLocalLockSite } from '../../../dev/lockSite/createLocalLockSite';
import { registerCleanup } from '../../support/cleanup';
import { createTestServer } from '../../support/testServer';

const FAULTLESS_PLAN = { elapsedMs: MINUTE_MS, mtu: 185, isOnline: true, phoneClockSkewMs: 0 };

/** Runs `plans` in a new space. Returns a record of each tap, and what the server issued and logged. */
export async function runOpenings(plans, countFault) {
  const server = createTestServer();
  const network = createFaultyNetwork(server);
  const space = await insertSimulatedSpace(server);
  let opening;

  const lockSite = {
    ...createLocalLockSite(space.doors.map(({ simulator }) => ({ simulator, distance: 'near' }))),
    createBluetoothTransport: (serial) =>
      createFaultyTransport(lockSite.getLock(serial).simulator, opening),
  };
  const devices = await Promise.all(space.holders.map(startDevice));

  async function startDevice(holder) {
    const callFunction = (name, request) => network.callFunction(holder, name, request, opening);
    const phone = createHeadlessPhone({ lockSite, callFunction, isAirplaneMode: true });
    registerCleanup(phone.terminateApp);
    return { holder, phone, app: await phone.startApp(holder.userId), cachedGrants: [] };
  }

  /** Does what the app's Firestore listener does, and gives a new key in place of one that ended. */
  async function connectDevice({ holder, phone, cachedGrants }) {
    for (const [doorIndex, { id }] of holder.grants.entries()) {
      const isLive = isGrantLive(await server.readDocument('grants', id), server.getTime());
      if (!isLive) await space.replaceGrant(holder, doorIndex);
      cachedGrants[doorIndex] = holder.grants[doorIndex];
    }
    phone.setState({ isAirplaneMode: false });
    await network.waitUntilIdle();
  }

  async function applyConditions(plan, device, { simulator }) {
    server.advanceTime(plan.elapsedMs);
    if (plan.isOnline) await connectDevice(device);
    else countFault('phone_offline');

    if (plan.revokesGrant) await space.revokeGrant(device.cachedGrants[plan.doorIndex]);
    if (plan.lockClockSkewMs) simulator.setClockOffset(plan.lockClockSkewMs);
    device.app.clock.setServerTime(server.getTime() + plan.phoneClockSkewMs);
    simulator.faults.isJammed = plan.isJammed;

    if (plan.revokesGrant) countFault('grant_revoked');
    if (plan.lockClockSkewMs) countFault('lock_clock_skew');
    if (plan.phoneClockSkewMs) countFault('phone_clock_skew');
    if (plan.isJammed) countFault('bolt_jammed');
  }

  async function runOpening(plan) {
    const device = devices[plan.phoneIndex];
    const { holder, phone, app } = device;
    const door = space.doors[plan.doorIndex];
    opening = { plan, door, countFault, terminateApp: phone.terminateApp };
    await applyConditions(plan, device, door);

    const grant = device.cachedGrants[plan.doorIndex];
    const tap = {
      plan,
      grant,
      deviceId: holder.deviceId,
      tappedAt: server.getTime(),
      lockStateVersion: door.simulator.getStatus().stateVersion,
      revocationVersion: space.revocationVersionsByGrantId.get(grant.id) ?? Infinity,
    };
    const outcome = await app.openDoor({ grant, promptMessage: '' });
    const shownOutcome = app.isRunning() ? outcome : { status: 'app_terminated' };
    await network.waitUntilIdle();

    phone.setState({ isAirplaneMode: true });
    if (!app.isRunning()) device.app = await phone.startApp(holder.userId);
    const actuations = space.doors.flatMap(({ id: doorId, simulator }) =>
      simulator.actuations.splice(0).map((actuation) => ({ ...actuation, doorId }))
    );
    return { ...tap, outcome: shownOutcome, actuations };
  }

  async function syncDevices() {
    opening = { plan: FAULTLESS_PLAN };
    for (const device of devices) {
      await connectDevice(device);
      device.phone.setState({ isAirplaneMode: true });
    }
  }

  await syncDevices();
  const taps = [];
  for (const plan of plans) taps.push(await runOpening(plan));

  // The receipts that no phone holds reach the server when the manager next opens each door.
  await syncDevices();
  for (const doorIndex of space.doors.keys()) {
    taps.push(await runOpening({ ...FAULTLESS_PLAN, doorIndex, phoneIndex: devices.length - 1 }));
  }
  const events = await server.listDocuments('accessEvents');
  return { taps, events, issuedTokens: network.issuedTokens };
}
