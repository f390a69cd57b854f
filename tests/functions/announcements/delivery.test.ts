import { MINUTE_MS } from '@soleira/domain';

import { setUpAnnouncement } from './announcementScenario';
import { RECIPIENT_PAGE_SIZE } from '../../../functions/src/announcements/recipients';
import { failTransaction } from '../../support/failTransaction';

jest.mock('firebase-functions/logger');

const TWO_PAGE_MEMBER_COUNT = RECIPIENT_PAGE_SIZE + 20;

async function expectOneDeliveryPerMember(scenario) {
  expect(await scenario.listNotifiedUserIds()).toEqual(scenario.userIds);
  expect(scenario.listPushedTokens()).toEqual(scenario.pushTokens);
}

/** The announcement and its first page are committed; the second page is not. */
async function setUpInterruptedDelivery() {
  const scenario = await setUpAnnouncement({ memberCount: TWO_PAGE_MEMBER_COUNT });
  failTransaction(scenario.server, 2);
  await expect(scenario.sendAnnouncement()).rejects.toThrow('Injected failure');
  return scenario;
}

describe('announcement delivery', () => {
  it.each([RECIPIENT_PAGE_SIZE, 5000])('reaches each of %i members once', async (memberCount) => {
    const scenario = await setUpAnnouncement({ memberCount });

    expect(await scenario.sendAnnouncement()).toEqual({ recipientCount: memberCount });
    await expectOneDeliveryPerMember(scenario);
  });

  it('notifies nobody again when the request is repeated', async () => {
    const scenario = await setUpAnnouncement({ memberCount: 3 });
    await scenario.sendAnnouncement();

    expect(await scenario.sendAnnouncement()).toEqual({ recipientCount: 3 });
    await expectOneDeliveryPerMember(scenario);
  });

  it('reaches each member once when two calls run concurrently', async () => {
    const scenario = await setUpAnnouncement({ memberCount: TWO_PAGE_MEMBER_COUNT });

    await Promise.all([scenario.sendAnnouncement(), scenario.sendAnnouncement()]);

    await expectOneDeliveryPerMember(scenario);
  });

  it('reaches the remaining members when an interrupted request is repeated', async () => {
    const scenario = await setUpInterruptedDelivery();

    expect(await scenario.sendAnnouncement()).toEqual({ recipientCount: TWO_PAGE_MEMBER_COUNT });
    await expectOneDeliveryPerMember(scenario);
  });
});

describe('resumeAnnouncements', () => {
  it('finishes an interrupted delivery', async () => {
    const scenario = await setUpInterruptedDelivery();
    scenario.server.advanceTime(5 * MINUTE_MS);

    await scenario.server.runJob('resumeAnnouncements');

    await expectOneDeliveryPerMember(scenario);
  });

  it('finishes a delivery when an earlier one fails again', async () => {
    const { server, sendAnnouncement } = await setUpAnnouncement({ memberCount: 1 });
    for (const title of ['Earlier', 'Later']) {
      failTransaction(server, 1);
      await expect(sendAnnouncement({ requestId: title, title })).rejects.toThrow('Injected');
      server.advanceTime(5 * MINUTE_MS);
    }
    failTransaction(server, 0);

    await server.runJob('resumeAnnouncements');

    expect(await server.listDocuments('notifications')).toMatchObject([{ title: 'Later' }]);
  });

  it('skips a delivery whose call may still be running', async () => {
    const scenario = await setUpInterruptedDelivery();
    scenario.server.advanceTime(5 * MINUTE_MS - 1);

    await scenario.server.runJob('resumeAnnouncements');

    expect(await scenario.listNotifiedUserIds()).toHaveLength(RECIPIENT_PAGE_SIZE);
  });
});
