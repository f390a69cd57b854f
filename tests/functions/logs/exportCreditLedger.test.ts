import { MINUTE_MS } from '@soleira/domain';

import { createLogScenario } from './logScenario';
import { insertBooking, insertCredits } from '../../../dev/fixtures/bookings';
import { insertRoom } from '../../../dev/fixtures/documents';
import { expectRefusal } from '../../support/testServer';
import { parseInterval } from '../bookings/bookingScenario';

describe('exportCreditLedger', () => {
  it('writes a charge as a negative number, with its booking', async () => {
    const { server, space, member, exportRows } = await createLogScenario({
      memberFields: { usesCredits: true },
    });
    await insertCredits(server, member, 600);
    server.advanceTime(MINUTE_MS);
    await insertBooking(
      server,
      member,
      await insertRoom(server, space),
      parseInterval('10:00-11:30')
    );

    const [latestRow] = await exportRows('exportCreditLedger');

    expect(latestRow).toEqual({
      'Date and time': '2027-03-01 09:01:00',
      Member: 'Ana Souza',
      Phone: '(+55) 11 98765-4321',
      Type: 'Booking',
      'Change (minutes)': '-90',
      'Balance (minutes)': '510',
      Room: 'Ipê Room',
      'Booking start': '2027-03-02 10:00:00',
      'Booking end': '2027-03-02 11:30:00',
      Note: '',
    });
  });

  it('keeps a note with a delimiter, quotes and a line break in one cell', async () => {
    const { server, member, exportRows } = await createLogScenario({
      memberFields: { usesCredits: true },
    });
    await insertCredits(server, member, 60, 'Paid; "Pix"\nThanks');

    expect(await exportRows('exportCreditLedger')).toMatchObject([{ Note: 'Paid; "Pix"\nThanks' }]);
  });

  it('refuses a residential space', async () => {
    const { requestExport } = await createLogScenario({ spaceFields: { kind: 'residential' } });

    await expectRefusal(
      requestExport('exportCreditLedger'),
      'failed-precondition',
      'residential_space'
    );
  });
});
