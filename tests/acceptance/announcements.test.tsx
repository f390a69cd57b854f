import { screen } from '@testing-library/react-native';

import { insertMember, insertSpace } from '../../dev/fixtures/documents';
import { dropNextResponse, holdNextRequest } from '../support/callableFaults';
import { navigateToManagerArea } from '../support/managerArea';
import { createTestPhone, enterText, press } from '../support/testPhone';
import { emulator } from '../support/testProject';

/** A manager has typed an announcement for a space with two active members and a suspended one. */
async function composeAnnouncement() {
  const space = await insertSpace(emulator);
  const [manager, member] = await Promise.all([
    insertMember(emulator, space, { role: 'manager' }),
    insertMember(emulator, space),
    insertMember(emulator, space, { status: 'suspended' }),
  ]);
  const phone = createTestPhone();
  await phone.startAppAs(manager);
  await navigateToManagerArea(/Announcements/, 'New announcement');
  await enterText('Title', 'Lift maintenance');
  await enterText('Message', 'Use the stairs until 11:00.');
  return { phone, member };
}

async function confirmAnnouncement() {
  await press('Review and send');
  await screen.findByText('Send to 2 members?');
  await press('Send announcement');
}

const findSentRow = () => screen.findByText(/^Today.* · 2 members$/);

describe('announcements', () => {
  it("reaches a member's Inbox", async () => {
    const { phone, member } = await composeAnnouncement();
    await confirmAnnouncement();
    await findSentRow();
    phone.stopApp();

    await createTestPhone().startAppAs(member);
    await press(/Inbox/, 'tab');

    expect(await screen.findByText('Lift maintenance')).toBeVisible();
  });

  it('notifies a member once when the manager retries after a lost response', async () => {
    const { member } = await composeAnnouncement();
    dropNextResponse('sendAnnouncement');
    await confirmAnnouncement();
    await screen.findByText(/Check your connection and try again/);

    await press('Send announcement');

    await findSentRow();
    const query = emulator.collections.notifications.where('userId', '==', member.userId);
    expect((await query.get()).size).toBe(1);
  });

  it('shows one sheet when the recipient count arrives after Back was pressed', async () => {
    await composeAnnouncement();
    const releaseRequest = holdNextRequest('getSpaceSummary');
    await press('Review and send');
    await press('Back');
    await screen.findByText('Discard your changes?');

    releaseRequest();

    await screen.findByText('Send to 2 members?');
    expect(screen.queryByText('Discard your changes?', { hidden: true })).not.toBeOnTheScreen();
  });

  it('says by how much a pasted message is too long', async () => {
    await composeAnnouncement();

    await enterText('Message', 'a'.repeat(1200));
    await press('Review and send');

    expect(
      await screen.findByText('This has 1,200 characters. Shorten it to 1,000.')
    ).toBeVisible();
  });
});
