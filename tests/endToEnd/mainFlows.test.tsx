import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@soleira/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { httpsCallable } from 'firebase/functions';

import {
  insertDoor,
  insertGrant,
  insertMember,
  insertShare,
  insertSpace,
} from '../../dev/fixtures/documents';
import { postSyncRequest } from '../../dev/lockSimulator/syncLoop';
import { parseSaoPauloTime } from '../support/builders';
import { registerCleanup } from '../support/cleanup';
import { createGuestScenario, openShareForm, revokeGuestKey } from '../support/guestScenario';
import { createKeyScenario, pressOpenInKeyDetail } from '../support/keyScenario';
import {
  openLocksBesideNewLock,
  pairScannedLock,
  saveNewLock,
  selectPulse,
  submitDoorName,
} from '../support/lockScreens';
import {
  createRoomScenario,
  createRoomScenarioAt,
  openBooking,
  openConfirmSheet,
} from '../support/roomScenario';
import { waitForSavedKeys } from '../support/savedKeys';
import { signIn } from '../support/signInScreens';
import { enterText, getSyncUrl, press, setSwitch, waitForDocuments } from '../support/testPhone';
import { emulator } from '../support/testProject';

/** Calls both functions once, so that the start of their processes is not part of the 8 s. */
async function startInternetChannel({ phone, simulator }) {
  const syncUrl = getSyncUrl();
  await Promise.allSettled([httpsCallable(phone.firebase.functions, 'openDoor')({})]);
  await simulator.pollOnce((body) => postSyncRequest(syncUrl, body));
  simulator.startSync(syncUrl);
  registerCleanup(() => simulator.stopSync());
}

async function enableConfirmation() {
  await press('Settings', 'tab');
  await setSwitch('Confirm each opening', true);
  await press('Keys', 'tab');
}

describe('sign-in', () => {
  it("shows the member's doors after the correct code", async () => {
    const space = await insertSpace(emulator);
    const member = await insertMember(emulator, space);
    await insertGrant(emulator, member, await insertDoor(emulator, space, { name: 'Garden gate' }));

    await signIn(member.phone);

    expect(await screen.findByText('Garden gate')).toBeVisible();
  });
});

describe('offline opening', () => {
  it('opens in airplane mode, and logs the event after reconnecting', async () => {
    const { phone, eventQuery, startApp } = await createKeyScenario();
    await startApp();
    await phone.setState({ isAirplaneMode: true });

    await pressOpenInKeyDetail();

    expect(await screen.findByText('Door opened')).toBeVisible();
    expect(screen.getByText('Bluetooth · Not synced yet')).toBeVisible();
    await phone.setState({ isAirplaneMode: false });
    expect(await waitForDocuments(eventQuery)).toMatchObject([
      { channel: 'ble', result: 'opened', confirmed: true },
    ]);
  });
});

describe('the biometric check', () => {
  it('sends and logs nothing when the biometric prompt is cancelled', async () => {
    const { phone, eventQuery, startApp } = await createKeyScenario();
    const { biometrics, bluetooth, storage } = phone.gateways;
    const authenticateUser = jest.spyOn(biometrics, 'authenticateUser');
    const createTransport = jest.spyOn(bluetooth, 'createTransport');
    await startApp();
    await enableConfirmation();
    await phone.setState({ biometricResult: 'cancelled' });

    await pressOpenInKeyDetail();

    await screen.findByRole('button', { name: 'Open', disabled: false });
    expect(authenticateUser).toHaveBeenLastCalledWith('Confirm to open Main entrance');
    expect(createTransport).not.toHaveBeenCalled();
    expect(await storage.readEntries('soleira.device.upload.')).toEqual(new Map());
    expect((await eventQuery.get()).size).toBe(0);
  });
});

describe('internet opening', () => {
  it('opens a lock on Wi-Fi that is out of Bluetooth range', async () => {
    const scenario = await createKeyScenario({ hasWifi: true, distance: 'out_of_range' });
    await scenario.startApp();
    await startInternetChannel(scenario);

    await pressOpenInKeyDetail();

    expect(await screen.findByText('Door opened')).toBeVisible();
    expect(screen.getAllByText('Internet')[0]).toBeVisible();
    expect(scenario.simulator.actuations).toMatchObject([{ channel: 'internet' }]);
  });
});

describe('a single-use share', () => {
  it('opens once for the guest who accepts it, and then shows as used', async () => {
    const { member, guest, simulator, shareQuery, createPhone } = await createGuestScenario();
    const [memberPhone, guestPhone] = [createPhone(), createPhone()];
    await memberPhone.startAppAs(member);
    await openShareForm();
    await enterText('Guest’s mobile number', guest.phone);
    await press('Send invitation');
    await screen.findByText('Invited');
    memberPhone.stopApp();
    await guestPhone.startAppAs(guest);
    await press(/^Inbox/, 'tab');
    await press('Accept');
    await press('Keys', 'tab');
    await press(/^Main entrance/);

    await press('Open');
    await screen.findByText('Door opened');
    await press('Open');

    expect(await screen.findByText('This key was already used')).toBeVisible();
    expect(simulator.actuations).toHaveLength(1);
    await waitForDocuments(shareQuery.where('status', '==', 'used'));
    guestPhone.stopApp();
    memberPhone.startApp();
    await press(/^Inbox/, 'tab');
    await press(/Your guest arrived/);
    expect(await screen.findByText('Used')).toBeVisible();
  });
});

describe('revoking a share', () => {
  it('removes the key and denies the opening once the guest syncs', async () => {
    const { member, guest, grant, simulator, createPhone } = await createGuestScenario();
    const [memberPhone, guestPhone] = [createPhone(), createPhone()];
    await insertShare(emulator, grant, guest, { type: 'period', endsAt: Date.now() + DAY_MS });
    await guestPhone.startAppAs(guest);
    await press(/^Main entrance/);
    await screen.findByText(/^Works offline until/);
    guestPhone.stopApp();
    await memberPhone.startAppAs(member);
    await revokeGuestKey();
    memberPhone.stopApp();
    await guestPhone.setState({ isAirplaneMode: true });
    guestPhone.startApp();
    await press(/^Main entrance/);

    await guestPhone.setState({ isAirplaneMode: false });
    await screen.findByText('Revoked');
    await press('Open');

    expect(await screen.findByText('This key was revoked')).toBeVisible();
    expect(simulator.actuations).toHaveLength(0);
    await press('Back');
    expect(await screen.findByText('No keys yet')).toBeVisible();
  });
});

describe('an invitation', () => {
  it('becomes declined and adds no key after Decline', async () => {
    const { guest, shareQuery, createPhone, inviteGuest } = await createGuestScenario();
    await inviteGuest();
    await createPhone().startAppAs(guest);
    await press('Inbox, 1 unread', 'tab');

    await press('Decline');

    await screen.findByText('Invitation declined');
    expect(await waitForDocuments(shareQuery)).toMatchObject([{ status: 'declined' }]);
    await press('Keys', 'tab');
    expect(await screen.findByText('No keys yet')).toBeVisible();
  });
});

describe('a booking with credits', () => {
  it('disables Confirm for 90 min on a balance of 60 min', async () => {
    const scenario = await createRoomScenario(emulator, { creditMinutes: 60 });
    await scenario.startPhone();

    await openConfirmSheet(scenario, '14:00', '15:00');

    expect(screen.getByText('Not enough credits')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });
});

describe('a booking conflict', () => {
  it('confirms one of two simultaneous bookings and tells the other "Slot just taken"', async () => {
    const scenario = await createRoomScenario(emulator);
    const phones = [];
    for (const user of [scenario.member, scenario.otherMember]) {
      await scenario.startPhone({ user });
      await openConfirmSheet(scenario, '10:00', '10:30');
      // `screen` is rebound to the app that was rendered last.
      phones.push({ userId: user.userId, view: screen });
    }

    await act(async () => {
      for (const { view } of phones) fireEvent.press(view.getByRole('button', { name: 'Confirm' }));
    });

    const [booking] = await waitForDocuments(
      emulator.collections.bookings.where('roomId', '==', scenario.room.id)
    );
    const confirmedView = phones.find(({ userId }) => userId === booking.userId).view;
    const refusedView = phones.find(({ userId }) => userId !== booking.userId).view;
    expect(await confirmedView.findByText('Confirmed')).toBeVisible();
    expect(await refusedView.findByText('Slot just taken')).toBeVisible();
    expect(await refusedView.findByLabelText('10:00, taken')).toBeDisabled();
    expect(await scenario.listBookings()).toHaveLength(1);
  });
});

describe("a booking's door", () => {
  it('shows Open door by itself at start -10 min and opens offline with an earlier token', async () => {
    const { server, member, simulator, bookRoom, startPhone } =
      await createRoomScenarioAt('2027-03-01T18:00');
    await bookRoom('2027-03-02', '10:00', '11:00');
    const phone = await startPhone();
    await openBooking();
    await waitForSavedKeys(phone, member, { tokens: [{}] });
    await phone.setState({ isAirplaneMode: true });
    server.advanceTimeTo(parseSaoPauloTime('2027-03-02T09:49'));
    phone.startApp();
    await openBooking();
    expect(screen.getByText('You can open it here from 09:50.')).toBeVisible();
    expect(screen.queryByText('Open door')).toBeNull();

    server.advanceTimeTo(parseSaoPauloTime('2027-03-02T09:50'));
    await screen.findByText('Starts in 10 min');
    await press('Open door');

    expect(await screen.findByText('Door opened')).toBeVisible();
    expect(simulator.actuations).toHaveLength(1);
  });
});

describe('adding a lock', () => {
  it('shows a lock found by its QR code online, with an 800 ms pulse and a dim light', async () => {
    const { simulator } = await openLocksBesideNewLock();

    await pairScannedLock();
    await submitDoorName('Garden gate');
    await press('Skip');
    await selectPulse(800);
    await press('Dim', 'radio');
    await saveNewLock();

    expect(await screen.findByText('Online')).toBeVisible();
    expect(screen.getByText('Garden gate')).toBeVisible();
    expect(screen.getByText('800 ms')).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Dim' })).toBeChecked();
    expect(screen.queryByText('Pending')).toBeNull();
    expect(simulator.getStatus().settings).toEqual({
      pulseMs: 800,
      direction: 'cw',
      standbyLight: 'dim',
    });
  });
});

describe('the role check', () => {
  it('shows no Manager area to a member', async () => {
    const { startPhone } = await createRoomScenario(emulator);
    await startPhone();

    await press('Settings', 'tab');

    expect(await screen.findByText('Sign out')).toBeVisible();
    expect(screen.queryByText('Manager area')).toBeNull();
  });

  it("refuses a member's direct calls to manager actions", async () => {
    const { space, room, member, startPhone } = await createRoomScenario(emulator);
    const { firebase } = await startPhone();
    const ownIds = { spaceId: space.id, userId: member.userId };
    const requests = {
      updateMembership: { ...ownIds, role: 'manager' },
      adjustCredits: { ...ownIds, requestId: randomUUID(), deltaMinutes: 60, note: 'Gift' },
      updateRoom: { roomId: room.id, creditsPerHour: 0 },
    };

    for (const [name, request] of Object.entries(requests)) {
      await act(() =>
        expect(httpsCallable(firebase.functions, name)(request)).rejects.toMatchObject({
          code: 'functions/permission-denied',
          details: { reason: 'not_manager' },
        })
      );
    }
  });
});
