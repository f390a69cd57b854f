import { once } from 'node:events';
import { createServer } from 'node:http';

import { act, screen } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signOut } from 'firebase/auth';

import { registerApp } from '../../App';
import { connectToEmulators } from '../../dev/app/connectToEmulators';
import { LOOPBACK_HOST } from '../../dev/emulatorConfig';
import { insertGrant, insertMember } from '../../dev/fixtures/documents';
import { revokeGrants } from '../../functions/src/grants/reduceGrants';
import { runTransaction } from '../../functions/src/runtime/transaction';
import { registerCleanup } from '../support/cleanup';
import { createKeyScenario } from '../support/keyScenario';
import { press, waitForDocuments } from '../support/testPhone';
import { emulator } from '../support/testProject';

/** Points the phone at a server that never answers. The same app name keeps Auth's saved user. */
async function connectToHangingServer({ firebase }) {
  const responses = [];
  const server = createServer((_request, response) => responses.push(response)).listen(
    0,
    LOOPBACK_HOST
  );
  await once(server, 'listening');
  registerCleanup(() => {
    server.close();
    // Auth clears its 30 s timer only when a response arrives.
    responses.forEach((response) => response.writeHead(503).end());
  });

  const { port } = server.address();
  const ports = { auth: port, firestore: port, functions: port };
  const appName = firebase.auth.app.name;
  await deleteApp(firebase.auth.app);
  Object.assign(
    firebase,
    connectToEmulators({ host: LOOPBACK_HOST, ports, appName, persistence: inMemoryPersistence })
  );
}

describe('a cold start opens the nearest door with one tap', () => {
  it.each([
    ['in airplane mode', (phone) => phone.setState({ isAirplaneMode: true })],
    ['on a network that hangs', connectToHangingServer],
    ['when Auth has lost its user', (phone) => signOut(phone.firebase.auth)],
  ])('%s', async (_, applyCondition) => {
    const { phone, startApp } = await createKeyScenario();
    await startApp();
    phone.stopApp();
    await applyCondition(phone);

    phone.startApp();
    await press('Open Main entrance');

    expect(await screen.findByText('Door opened')).toBeVisible();
  });
});

describe('the saved keys', () => {
  it('say until when they work offline', async () => {
    await (await createKeyScenario()).startApp();

    await press(/^Main entrance/);

    expect(await screen.findByText(/^Works offline until /)).toBeVisible();
  });

  it('gain a token when the user gets a grant', async () => {
    const { startApp, insertKey, waitForSavedKeys } = await createKeyScenario();
    await startApp();

    const { grant } = await insertKey('Garage');

    await waitForSavedKeys({
      tokens: expect.arrayContaining([expect.objectContaining({ grantId: grant.id })]),
    });
  });

  it("gain the door's new LockState when another user's grant is revoked", async () => {
    const { space, door, startApp, readSavedKeys, waitForSavedKeys } = await createKeyScenario();
    const otherGrant = await insertGrant(emulator, await insertMember(emulator, space), door);
    await startApp();
    const [{ stateVersion }] = (await readSavedKeys()).locks;

    await runTransaction(emulator, (scope) => revokeGrants(scope, [otherGrant]));

    await waitForSavedKeys({ locks: [{ stateVersion: stateVersion + 1 }] });
  });

  it('are refreshed by a background launch that renders nothing', async () => {
    const { phone, startApp, insertKey, readSavedKeys } = await createKeyScenario();
    await startApp();
    phone.stopApp();
    await insertKey('Garage');

    registerApp(phone);
    await phone.gateways.backgroundTask.triggerTask();

    expect((await readSavedKeys()).tokens).toHaveLength(2);
  });

  it('are refreshed by the background task of an app that is still mounted', async () => {
    const { phone, startApp, readSavedKeys } = await createKeyScenario();
    await startApp();
    await phone.setState({ isInForeground: false });
    const triggeredAt = Date.now();

    registerApp(phone);
    await act(() => phone.gateways.backgroundTask.triggerTask());

    expect((await readSavedKeys()).tokens[0].issuedAt).toBeGreaterThanOrEqual(triggeredAt);
  });
});

describe('after an offline opening and a sign-out', () => {
  async function signInAsSecondUser() {
    const scenario = await createKeyScenario();
    const { phone, space, door } = scenario;
    const secondMember = await insertMember(emulator, space);
    await insertGrant(emulator, secondMember, door);
    await scenario.insertKey('Private office', { distance: 'near' });
    await scenario.startApp();
    await phone.setState({ isAirplaneMode: true });
    await press('Open Main entrance');
    await screen.findByText('Door opened');

    await press('Settings', 'tab');
    await press('Sign out');
    await screen.findByText('Sign out?');
    await press('Sign out');
    await screen.findByLabelText('Phone number');
    await phone.setState({ isAirplaneMode: false });
    await phone.startAppAs(secondMember);
    return scenario;
  }

  it('the next user uploads the opening, which is logged against the first', async () => {
    const { eventQuery } = await signInAsSecondUser();

    expect(await waitForDocuments(eventQuery)).toMatchObject([
      { result: 'opened', confirmed: true },
    ]);
  });

  it("the next user finds none of the first user's keys, openings or secrets", async () => {
    const { phone, member } = await signInAsSecondUser();

    await press(/^Main entrance/);

    expect(await screen.findByText('Your openings of this door will appear here.')).toBeVisible();
    expect(screen.queryByText('Private office', { includeHiddenElements: true })).toBeNull();
    const storageKeys = [...(await phone.gateways.storage.readEntries('')).keys()];
    expect(storageKeys.filter((key) => key.includes(member.userId))).toEqual([]);
  });
});
