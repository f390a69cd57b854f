import { POLICIES } from './policies';
import { insertMember, insertSpace } from '../../../dev/fixtures/documents';
import { insertSampleSpace } from '../../../dev/fixtures/sampleCalls';
import { buildValidCall } from '../../support/buildValidCall';
import { expectNoEffects } from '../../support/expectNoEffects';
import { createTestServer, expectRefusal } from '../../support/testServer';

const CALLER_FACTORIES = {
  "the space's manager": ({ manager }) => manager,
  'another member': ({ context, space }) => insertMember(context, space),
  'a suspended manager': ({ context, space }) =>
    insertMember(context, space, { role: 'manager', status: 'suspended' }),
  'a removed manager': ({ context, space }) =>
    insertMember(context, space, { role: 'manager', status: 'removed' }),
  "another space's manager": async ({ context }) =>
    insertMember(context, await insertSpace(context), { role: 'manager' }),
};

const CALLABLES = POLICIES.flatMap(({ callableNames, ...policy }) =>
  callableNames.map((name) => ({ name, ...policy }))
);

async function setUpCall(name) {
  const server = createTestServer();
  const sample = await insertSampleSpace(server);
  const { caller, request } = await buildValidCall(sample, name);
  return { server, sample, caller, callAs: (sender) => server.callAs(sender, name, request) };
}

it('has exactly one policy for each exported callable', () => {
  const { functions } = createTestServer();

  const exportedNames = Object.keys(functions).filter(
    (name) => functions[name].__endpoint.callableTrigger
  );

  expect(CALLABLES.map(({ name }) => name).sort()).toEqual(exportedNames.sort());
});

describe.each(CALLABLES)('$name', ({ name, description, isPublic, refusals }) => {
  it(`accepts ${description}`, async () => {
    const { caller, callAs } = await setUpCall(name);

    await expect(callAs(caller)).resolves.toBeDefined();
  });

  if (isPublic) return;

  it('refuses a signed-out caller', async () => {
    const { callAs } = await setUpCall(name);

    await expectRefusal(callAs(null), 'unauthenticated', 'not_signed_in');
  });

  it('refuses a revoked device', async () => {
    const { server, caller, callAs } = await setUpCall(name);
    await server.callAs(caller, 'signOutDevice', { deviceId: caller.deviceId });

    await expectRefusal(callAs(caller), 'unauthenticated', 'device_revoked');
  });

  for (const [callerDescription, reason] of Object.entries(refusals)) {
    it(`refuses ${callerDescription}`, async () => {
      const { server, sample, callAs } = await setUpCall(name);
      const caller = await CALLER_FACTORIES[callerDescription](sample);

      await expectNoEffects(server, () =>
        expectRefusal(callAs(caller), 'permission-denied', reason)
      );
    });
  }
});
