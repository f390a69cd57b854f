import { HOUR_MS } from '@soleira/domain';

import { createSharingScenario } from './sharingScenario';
import { insertShare } from '../../../dev/fixtures/documents';
import { INITIAL_TIME } from '../../support/testServer';

describe('expireGrants', () => {
  it.each(['pending', 'active'])('expires a grant that is %s, as of its end', async (status) => {
    const { server, grant, guest, readGrant } = await createSharingScenario();
    const endsAt = INITIAL_TIME - HOUR_MS;
    const share = await insertShare(server, grant, guest, { type: 'period', status, endsAt });

    await server.runJob('expireGrants');

    expect(await readGrant(share.id)).toMatchObject({ status: 'expired', endedAt: endsAt });
  });

  it.each([
    { endsAt: null },
    { type: 'period', endsAt: INITIAL_TIME + 1 },
    { type: 'period', endsAt: INITIAL_TIME, status: 'revoked' },
  ])('leaves a grant with %j unchanged', async (fields) => {
    const { server, grant, guest, readGrant } = await createSharingScenario();
    const share = await insertShare(server, grant, guest, fields);

    await server.runJob('expireGrants');

    expect(await readGrant(share.id)).toEqual(share);
  });
});
