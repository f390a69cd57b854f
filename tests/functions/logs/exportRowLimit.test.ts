import { createLogScenario } from './logScenario';
import { insertAccessEvents } from '../../../dev/fixtures/accessEvents';
import { expectRefusal } from '../../support/testServer';

jest.mock('@soleira/domain', () => ({
  ...jest.requireActual('@soleira/domain'),
  MAX_EXPORT_ROWS: 2,
}));

async function exportEvents(eventCount) {
  const { server, grant, requestExport } = await createLogScenario();
  await insertAccessEvents(server, grant, Array(eventCount).fill({}));
  return requestExport('exportAccessLog');
}

describe('an export with a limit of 2 rows', () => {
  it('accepts a range of 2 rows', async () => {
    expect(await exportEvents(2)).toMatchObject({ totalRowCount: 2 });
  });

  it('refuses a range of 3 rows', async () => {
    await expectRefusal(exportEvents(3), 'invalid-argument', 'export_too_large');
  });
});
