import { countImportRows, MAX_IMPORT_BYTES } from '@soleira/domain';

import { createMemberScenario, INVITEE_PHONE } from './memberScenario';
import { insertMember, insertSpace } from '../../../dev/fixtures/documents';
import { buildWorkbook } from '../../../dev/fixtures/workbook';
import { expectNoEffects } from '../../support/expectNoEffects';
import { failTransaction } from '../../support/failTransaction';
import { expectRefusal } from '../../support/testServer';

const ONE_ROW_CSV = 'Nome;Celular\nRita Alves;(21) 98765-4321';
const NEW_ROW = { rowNumber: 2, status: 'new', displayName: 'Rita Alves', phone: INVITEE_PHONE };
/** With one door, a batch has 100 rows. */
const TWO_BATCH_ROW_COUNT = 120;

function buildCsv(rowCount) {
  const lines = Array.from(
    { length: rowCount },
    (_, index) => `Member ${index},${21987650001 + index}`
  );
  return ['Name,Phone', ...lines].join('\n');
}

describe('previewing an import', () => {
  it('reports each row with its number, status and reason', async () => {
    const { manager, importFile } = await createMemberScenario();

    const { rows } = await importFile(
      `${ONE_ROW_CSV}\nMarina;${manager.phone}\n\nRui;(11) 3333-4444`,
      { dryRun: true }
    );

    expect(rows).toEqual([
      NEW_ROW,
      { rowNumber: 3, status: 'existing', displayName: 'Marina', phone: manager.phone },
      { rowNumber: 5, status: 'invalid', displayName: 'Rui', reason: 'landline_phone' },
    ]);
  });

  it('writes and texts nothing', async () => {
    const { server, door, importFile } = await createMemberScenario();

    await expectNoEffects(server, () =>
      importFile(ONE_ROW_CSV, { dryRun: true, doorIds: [door.id] })
    );
  });

  it("reports another space's member like an unknown number", async () => {
    const { server, importFile } = await createMemberScenario();
    await insertMember(server, await insertSpace(server), {
      phone: INVITEE_PHONE,
      displayName: 'Private Name',
    });

    expect(await importFile(ONE_ROW_CSV, { dryRun: true })).toEqual({ rows: [NEW_ROW] });
  });
});

describe('importMembers', () => {
  it('gives a new member the chosen doors and credit plan', async () => {
    const { server, door, importFile, readMembership } = await createMemberScenario();

    await importFile(ONE_ROW_CSV, {
      doorIds: [door.id],
      usesCredits: true,
      monthlyAllowanceMinutes: 300,
    });

    const grants = await server.listDocuments('grants');
    expect(grants).toMatchObject([{ doorId: door.id, holderName: 'Rita Alves' }]);
    expect(await readMembership(grants[0])).toMatchObject({
      role: 'member',
      usesCredits: true,
      creditMinutes: 300,
    });
  });

  it('texts only the new members', async () => {
    const { server, manager, importFile } = await createMemberScenario();

    await importFile(
      `${ONE_ROW_CSV}\nRita again;${INVITEE_PHONE}\nMarina;${manager.phone}\n;21987654322`
    );

    expect(server.smsMessages).toMatchObject([{ phone: INVITEE_PHONE }]);
  });

  it('imports a workbook', async () => {
    const { importFile } = await createMemberScenario();
    const workbook = await buildWorkbook({
      Membros: [
        ['Celular', 'Nome'],
        [21987654321, 'Rita Alves'],
      ],
    });

    expect(await importFile(workbook, { fileName: 'membros.xlsx' })).toEqual({ rows: [NEW_ROW] });
  });

  it('adds a registered user without changing their profile', async () => {
    const { server, importFile, readMembership } = await createMemberScenario();
    const user = await insertMember(server, await insertSpace(server), {
      phone: INVITEE_PHONE,
      displayName: 'Private Name',
    });

    await importFile(ONE_ROW_CSV);

    expect(await readMembership(user)).toMatchObject({ displayName: 'Rita Alves' });
    expect(await server.readDocument('users', user.userId)).toMatchObject({
      displayName: 'Private Name',
    });
  });

  it.each(['suspended', 'removed'])(
    'leaves a %s member as they are, and says so',
    async (status) => {
      const { server, space, importFile, readMembership } = await createMemberScenario();
      const member = await insertMember(server, space, {
        phone: INVITEE_PHONE,
        displayName: 'Rita',
        status,
      });

      const { rows } = await importFile(ONE_ROW_CSV);

      expect(rows).toMatchObject([{ status: 'existing', reason: `member_${status}` }]);
      expect(await readMembership(member)).toEqual(member.membership);
    }
  );

  it('changes nothing when run again', async () => {
    const { server, door, importFile } = await createMemberScenario();
    const plan = { doorIds: [door.id], usesCredits: true, monthlyAllowanceMinutes: 300 };
    await importFile(buildCsv(3), plan);

    await expectNoEffects(server, () => importFile(buildCsv(3), plan));
  });

  it('adds and texts each person once when run twice at the same time', async () => {
    const { server, door, importFile } = await createMemberScenario();
    const runImport = () => importFile(buildCsv(3), { doorIds: [door.id] });

    await Promise.allSettled([runImport(), runImport()]);

    expect(await server.listDocuments('grants')).toHaveLength(3);
    expect(server.smsMessages).toHaveLength(3);
  });

  it.each([
    ['5,001 rows', buildCsv(5_001), 'import_row_limit'],
    ['one byte over 2 MB', ONE_ROW_CSV.padEnd(MAX_IMPORT_BYTES + 1), 'import_file_too_large'],
    ['4 MB', ONE_ROW_CSV.padEnd(2 * MAX_IMPORT_BYTES), 'invalid_request'],
  ])('refuses %s before any transaction', async (_, content, reason) => {
    const { server, importFile } = await createMemberScenario();
    const runTransaction = jest.spyOn(server.firestore, 'runTransaction');

    await expectRefusal(importFile(content), 'invalid-argument', reason);

    expect(runTransaction).not.toHaveBeenCalled();
  });

  it('accepts a file of exactly 2 MB', async () => {
    const { importFile } = await createMemberScenario();

    expect(await importFile(ONE_ROW_CSV.padEnd(MAX_IMPORT_BYTES))).toEqual({ rows: [NEW_ROW] });
  });
});

describe('an import that failed in its second batch', () => {
  async function createInterruptedScenario() {
    const { server, door, importFile } = await createMemberScenario();
    const runImport = () =>
      importFile(buildCsv(TWO_BATCH_ROW_COUNT), { importId: 'import-1', doorIds: [door.id] });
    failTransaction(server, 1);
    await expectRefusal(runImport(), 'unavailable', 'server_busy');
    return { server, runImport };
  }

  it('adds and texts only the remaining people when run again', async () => {
    const { server, runImport } = await createInterruptedScenario();

    const { rows } = await runImport();

    expect([countImportRows(rows, 'existing'), countImportRows(rows, 'new')]).toEqual([100, 20]);
    expect(await server.listDocuments('grants')).toHaveLength(TWO_BATCH_ROW_COUNT);
    expect(server.smsMessages).toHaveLength(TWO_BATCH_ROW_COUNT);
  });

  it('counts both runs in one audit entry', async () => {
    const { server, runImport } = await createInterruptedScenario();

    await runImport();

    expect(await server.listDocuments('auditEntries')).toMatchObject([
      { action: 'members_imported', changes: { memberCount: TWO_BATCH_ROW_COUNT } },
    ]);
  });
});
