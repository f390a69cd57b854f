import { DAY_MS } from '@soleira/domain';

import { createLogScenario, TODAY } from './logScenario';
import { insertAccessEvents } from '../../../dev/fixtures/accessEvents';
import { insertShare, insertUser } from '../../../dev/fixtures/documents';
import { EXPORT_PAGE_SIZE } from '../../../functions/src/logs/exportPage';
import { expectRefusal } from '../../support/testServer';

describe('exportAccessLog', () => {
  it('writes what a Brazilian Excel expects: a byte order mark, semicolons and local time', async () => {
    const { server, grant, requestExport } = await createLogScenario({
      memberFields: { displayName: 'João Araújo' },
    });
    await insertAccessEvents(server, grant);

    const { csv } = await requestExport('exportAccessLog', { locale: 'pt-BR' });

    expect(csv.split('\r\n')).toEqual([
      '\uFEFFData e hora;Porta;Pessoa;Telefone;Convite de;Canal;Resultado;Confirmado pela fechadura;Após a revogação;Teste da fechadura',
      '2027-03-01 09:00:00;Main entrance;João Araújo;(+55) 11 98765-4321;;Bluetooth;Aberta;Sim;Não;Não',
      '',
    ]);
  });

  it('keeps the name =1+1 as text', async () => {
    const { server, grant, exportRows } = await createLogScenario({
      memberFields: { displayName: '=1+1' },
    });
    await insertAccessEvents(server, grant);

    expect(await exportRows('exportAccessLog')).toMatchObject([{ Person: "'=1+1" }]);
  });

  it('names a guest and the member who invited them', async () => {
    const { server, grant, exportRows } = await createLogScenario();
    const guest = await insertUser(server, { displayName: 'Gabriel Rocha' });
    await insertAccessEvents(server, await insertShare(server, grant, guest));

    expect(await exportRows('exportAccessLog')).toMatchObject([
      { Person: 'Gabriel Rocha', 'Invited by': 'Ana Souza' },
    ]);
  });

  it('has neither the name nor the number of a deleted account', async () => {
    const { server, member, grant, exportRows } = await createLogScenario();
    await insertAccessEvents(server, grant);
    await server.callAs(member, 'deleteAccount');

    expect(await exportRows('exportAccessLog')).toMatchObject([
      { Person: 'Deleted account', Phone: '' },
    ]);
  });

  it('includes startsAt and excludes endsAt, latest first', async () => {
    const { server, grant, exportRows } = await createLogScenario();
    const times = [TODAY.startsAt - 1, TODAY.startsAt, TODAY.endsAt - 1, TODAY.endsAt];
    await insertAccessEvents(
      server,
      grant,
      times.map((at) => ({ at }))
    );

    const rows = await exportRows('exportAccessLog');

    expect(rows.map((row) => row['Date and time'])).toEqual([
      '2027-03-01 23:59:59',
      '2027-03-01 00:00:00',
    ]);
  });

  it("omits another space's events", async () => {
    const { server, grant, exportRows } = await createLogScenario();
    await insertAccessEvents(server, grant, [{}, { spaceId: 'other-space' }]);

    expect(await exportRows('exportAccessLog')).toHaveLength(1);
  });

  it('continues a full page without losing or repeating rows of equal time', async () => {
    const { server, grant, requestExport } = await createLogScenario();
    await insertAccessEvents(server, grant, [
      ...Array(EXPORT_PAGE_SIZE).fill({}),
      { id: '0', result: 'denied' },
    ]);

    const { nextCursor: cursor } = await requestExport('exportAccessLog');
    const secondPage = await requestExport('exportAccessLog', { cursor });

    expect(secondPage).toMatchObject({
      csv: '2027-03-01 09:00:00;Main entrance;Ana Souza;(+55) 11 98765-4321;;Bluetooth;Denied;Yes;No;No\r\n',
      nextCursor: null,
    });
  });

  it('adds one audit entry per requestId', async () => {
    const { server, manager, grant, requestExport } = await createLogScenario();
    await insertAccessEvents(server, grant);

    await requestExport('exportAccessLog', { requestId: 'request-1' });
    await requestExport('exportAccessLog', { requestId: 'request-1' });

    expect(await server.listDocuments('auditEntries')).toMatchObject([
      { action: 'access_log_exported', actorId: manager.userId, changes: TODAY },
    ]);
  });

  it('audits a request that starts with a cursor', async () => {
    const { server, requestExport } = await createLogScenario();

    await requestExport('exportAccessLog', { cursor: { time: TODAY.endsAt - 1, id: 'event-1' } });

    expect(await server.listDocuments('auditEntries')).toHaveLength(1);
  });

  it('refuses a cursor outside the range', async () => {
    const { requestExport } = await createLogScenario();
    const cursor = { time: TODAY.endsAt + DAY_MS, id: 'event-1' };

    await expectRefusal(
      requestExport('exportAccessLog', { cursor }),
      'invalid-argument',
      'invalid_request'
    );
  });

  it('refuses a range without rows', async () => {
    const { requestExport } = await createLogScenario();

    await expectRefusal(requestExport('exportAccessLog'), 'failed-precondition', 'export_empty');
  });

  it.each([0, 367])('refuses a range of %i days', async (dayCount) => {
    const { requestExport } = await createLogScenario();
    const endsAt = TODAY.startsAt + dayCount * DAY_MS;

    await expectRefusal(
      requestExport('exportAccessLog', { endsAt }),
      'invalid-argument',
      'invalid_export_range'
    );
  });
});
