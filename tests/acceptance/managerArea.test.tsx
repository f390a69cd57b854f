import { act, screen, waitFor } from '@testing-library/react-native';

import { insertMembership, insertSpace } from '../../dev/fixtures/documents';
import { pickDateTime } from '../support/dateTimePicker';
import { createManagerScenario } from '../support/managerScenario';
import { enterText, press, setSwitch } from '../support/testPhone';

describe('the role check', () => {
  it('closes the Manager area when the role ends', async () => {
    const { server, manager, openManagerArea } = await createManagerScenario();
    await openManagerArea();
    await screen.findByText('Openings today');

    await act(() =>
      server.collections.memberships.doc(manager.membership.id).update({ role: 'member' })
    );

    await waitFor(() => expect(screen.queryByText('Openings today')).not.toBeOnTheScreen());
  });
});

describe('the manager home', () => {
  it("shows today's figures", async () => {
    const { bookRoom, openManagerArea } = await createManagerScenario();
    await bookRoom('2027-03-02', '14:00', '15:00');
    await bookRoom('2027-03-02', '16:00', '17:00');

    await openManagerArea();

    expect(await screen.findByText('2')).toBeVisible();
  });

  it('words a residential space for a home, without rooms or bookings', async () => {
    const { server, manager, openManagerArea } = await createManagerScenario();
    const home = await insertSpace(server, { name: 'Edifício Aurora', kind: 'residential' });
    await insertMembership(server, home, manager, { role: 'manager' });

    await openManagerArea('Switch space');
    await press('Edifício Aurora', 'radio');

    expect(await screen.findByText('Residents & access')).toBeVisible();
    expect(screen.queryByText(/^(Rooms|Bookings)/)).toBeNull();
  });
});

describe('space rules', () => {
  async function saveRules({ server, space }) {
    await press('Save');
    await screen.findByText('Openings today');
    return (await server.collections.spaces.doc(space.id).get()).data();
  }

  it('saves bookable hours per weekday, with midnight as an end', async () => {
    const scenario = await createManagerScenario();
    await scenario.openManagerArea(/Space rules/);

    await setSwitch('Limit bookable hours', true);
    for (const dayName of ['Tuesday', 'Wednesday', 'Thursday']) await setSwitch(dayName, false);
    await pickDateTime('Friday until, 20:00', Date.parse('2020-01-01T00:00Z'));

    expect((await saveRules(scenario)).bookableHours).toEqual([
      { weekday: 1, startMinute: 8 * 60, endMinute: 20 * 60 },
      { weekday: 5, startMinute: 8 * 60, endMinute: 24 * 60 },
    ]);
  });

  it('saves the reception number once it has an area code', async () => {
    const scenario = await createManagerScenario();
    await scenario.openManagerArea(/Space rules/);
    await enterText('Reception phone', '3333-4444');
    await press('Save');
    await screen.findByText('Enter a landline or mobile number with its area code.');

    await enterText('Reception phone', '(11) 3333-4444');

    expect(await saveRules(scenario)).toMatchObject({
      receptionPhone: '+551133334444',
      bookableHours: null,
    });
  });
});
