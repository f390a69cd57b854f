import { randomUUID } from 'node:crypto';

import Papa from 'papaparse';

import {
  insertDoor,
  insertGrant,
  insertMember,
  insertSpace,
} from '../../../dev/fixtures/documents';
import { parseSaoPauloTime } from '../../support/builders';
import { createTestServer } from '../../support/testServer';

/** The local day of the test server's initial time. */
export const TODAY = {
  startsAt: parseSaoPauloTime('2027-03-01T00:00'),
  endsAt: parseSaoPauloTime('2027-03-02T00:00'),
};

/** A space with a manager, and a member who holds a key to its door. */
export async function createLogScenario({ spaceFields = {}, memberFields = {} } = {}) {
  const server = createTestServer();
  const space = await insertSpace(server, spaceFields);
  const [door, manager, member] = await Promise.all([
    insertDoor(server, space),
    insertMember(server, space, { role: 'manager', displayName: 'Marina Costa' }),
    insertMember(server, space, { phone: '+5511987654321', ...memberFields }),
  ]);
  const grant = await insertGrant(server, member, door);

  function callAsManager(name, fields = {}) {
    return server.callAs(manager, name, { spaceId: space.id, ...fields });
  }

  function requestExport(name, fields = {}) {
    return callAsManager(name, { requestId: randomUUID(), locale: 'en', ...TODAY, ...fields });
  }

  /** The first page's rows, keyed by column header. */
  async function exportRows(name) {
    const { csv } = await requestExport(name);
    return Papa.parse(csv, { delimiter: ';', header: true, skipEmptyLines: true }).data;
  }

  return { server, space, door, manager, member, grant, callAsManager, requestExport, exportRows };
}
