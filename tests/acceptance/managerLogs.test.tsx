import { screen, waitFor } from '@testing-library/react-native';

import { insertAccessEvents } from '../../dev/fixtures/accessEvents';
import { insertDoor, insertGrant, insertShare, insertUser } from '../../dev/fixtures/documents';
import { insertLock } from '../../dev/fixtures/locks';
import { parseSaoPauloTime } from '../support/builders';
import { pickDateTime } from '../support/dateTimePicker';
import { navigateToManagerArea } from '../support/managerArea';
import { createManagerScenario } from '../support/managerScenario';
import { enterText, press } from '../support/testPhone';

async function createLogScenario() {
  const scenario = await createManagerScenario();
  const { server, space, member } = scenario;
  const gate = await insertDoor(server, space, { name: 'Gate' });
  return {
    ...scenario,
    gate,
    gateGrant: await insertGrant(server, member, gate),
    insertEvent: (grant, localTime, fields = {}) =>
      insertAccessEvents(server, grant, [{ at: parseSaoPauloTime(localTime), ...fields }]),
  };
}

/** Waits until the log's rows are exactly those with `expectedCaptions`. */
function expectRows(expectedCaptions) {
  return waitFor(() => {
    const captions = screen.queryAllByText(/^\d\d:\d\d · /).map(({ props }) => props.children);
    expect(captions.sort()).toEqual(expectedCaptions);
  });
}

describe('the access log', () => {
  it('combines the door, person and date filters', async () => {
    const scenario = await createLogScenario();
    const { server, space, member, otherMember, gate, gateGrant, insertEvent } = scenario;
    const terrace = await insertDoor(server, space, { name: 'Terrace' });
    await insertEvent(gateGrant, '2027-03-02T05:00');
    await insertEvent(gateGrant, '2027-02-10T06:00');
    await insertEvent(await insertGrant(server, otherMember, gate), '2027-03-02T07:00');
    await insertEvent(await insertGrant(server, member, terrace), '2027-03-02T08:00');
    await scenario.openManagerArea(/Access log/);

    await press('Door', 'checkbox');
    await press('Gate', 'radio');
    await expectRows(['05:00 · Gate', '06:00 · Gate', '07:00 · Gate']);

    await press('Person', 'checkbox');
    await press(/Ana Souza/, 'radio');
    await expectRows(['05:00 · Gate', '06:00 · Gate']);

    await press('Dates', 'checkbox');
    await pickDateTime('Last day, Today', parseSaoPauloTime('2027-02-10T00:00'));
    await expectRows(['06:00 · Gate']);
  });

  it('shows who invited a guest', async () => {
    const { server, gateGrant, insertEvent, openManagerArea } = await createLogScenario();
    const guest = await insertUser(server, { displayName: 'Gabriel Rocha' });
    await insertEvent(await insertShare(server, gateGrant, guest), '2027-03-02T08:00');

    await openManagerArea(/Access log/);

    expect(await screen.findByRole('button', { name: /Gabriel Rocha/ })).toHaveTextContent(
      /Invited by Ana Souza/
    );
  });

  it('flags an unconfirmed event, an opening after a revocation and a receipt gap', async () => {
    const { server, gate, gateGrant, insertEvent, openManagerArea } = await createLogScenario();
    const { lock } = await insertLock(server, gate);
    await server.collections.locks
      .doc(lock.id)
      .update({ receiptGaps: [{ firstSequence: 1, lastSequence: 3 }] });
    await insertEvent(gateGrant, '2027-03-02T06:00', { confirmed: false, result: 'timeout' });
    await insertEvent(gateGrant, '2027-03-02T07:00', { isAfterRevocation: true });
    await insertEvent(gateGrant, '2027-03-02T08:00', { lockId: lock.id, sequence: 4 });

    await openManagerArea(/Access log/);

    const findRow = (name) => screen.findByRole('button', { name });
    expect(await findRow(/Unconfirmed/)).toHaveTextContent(/06:00/);
    expect(await findRow(/After revocation/)).toHaveTextContent(/07:00/);
    expect(await findRow(/3 earlier records missing/)).toHaveTextContent(/08:00/);
  });

  it('keeps its latest rows, with names, for a start without a network', async () => {
    const { server, otherMember, gate, insertEvent, openManagerArea } = await createLogScenario();
    await insertEvent(await insertGrant(server, otherMember, gate), '2027-03-02T08:00');
    const phone = await openManagerArea(/Access log/);
    await screen.findByText('Bruno Lima');

    await phone.setState({ isAirplaneMode: true });
    phone.startApp();
    await navigateToManagerArea(/Access log/);

    expect(await screen.findByText('Bruno Lima')).toBeVisible();
  });
});

describe('the change log', () => {
  it('says who changed what', async () => {
    const { bookRoom, openManagerArea } = await createManagerScenario();
    await bookRoom('2027-03-02', '14:00', '15:00');
    await openManagerArea(/^Bookings/, /14:00 – 15:00/);
    await enterText('Reason', 'Water leak');
    await press('Cancel booking');
    await waitFor(() => expect(screen.queryByText('Cancel this booking?')).not.toBeOnTheScreen());

    await press('Back');
    await press(/Change log/);

    expect(
      await screen.findByText('Cancelled the booking of Ana Souza in “Ipê Room”')
    ).toBeVisible();
    expect(await screen.findByText(/^09:\d\d · Marina Costa$/)).toBeVisible();
    expect(screen.getByText('Reason: Water leak')).toBeVisible();
  });
});

describe('exports', () => {
  it("shares last month's access log as a CSV file", async () => {
    const { gateGrant, insertEvent, openManagerArea } = await createLogScenario();
    await insertEvent(gateGrant, '2027-02-28T23:30');
    const phone = await openManagerArea(/Exports/);

    await press('Last month', 'radio');
    await press('Export CSV');

    await waitFor(() =>
      expect(phone.getState().sharedFiles).toEqual([
        {
          name: 'access-log_2027-02-01_2027-02-28.csv',
          mimeType: 'text/csv',
          text: expect.stringMatching(
            /^\uFEFFDate and time;.*\r\n2027-02-28 23:30:00;Gate;Ana Souza;.*\r\n$/
          ),
        },
      ])
    );
  });

  it('says when the credit ledger has nothing in the period', async () => {
    const { gateGrant, insertEvent, openManagerArea } = await createLogScenario();
    await insertEvent(gateGrant, '2027-02-28T23:30');
    await openManagerArea(/Exports/);

    await press(/Credit ledger/, 'radio');
    await press('Last month', 'radio');
    await press('Export CSV');

    expect(await screen.findByText(/^Nothing was recorded in this period/)).toBeVisible();
  });
});
