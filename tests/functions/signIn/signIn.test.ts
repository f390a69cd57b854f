import { MINUTE_MS } from '@soleira/domain';

import { insertUser } from '../../../dev/fixtures/documents';
import { createHttpSmsSender } from '../../../functions/src/messaging/httpSenders';
import { createTestServer, expectRefusal } from '../../support/testServer';

const PHONE = '+5511987654321';
const UNKNOWN_PHONE = '+5511912345678';

let server;
let user;

beforeEach(async () => {
  server = createTestServer();
  user = await insertUser(server, { phone: PHONE });
});

async function requestCode(phone = PHONE) {
  await server.callAs(null, 'requestCode', { phone });
  return server.smsMessages.at(-1)?.text.match(/\d{6}/)[0];
}

function verifyCode(code, phone = PHONE) {
  return server.callAs(null, 'verifyCode', { phone, code });
}

function getWrongCode() {
  const isUnsent = (code) => server.smsMessages.every(({ text }) => !text.includes(code));
  return ['000000', '000001', '000002'].find(isUnsent);
}

async function submitWrongCodes(attemptCount, phone = PHONE) {
  const statuses = [];
  while (statuses.length < attemptCount)
    statuses.push((await verifyCode(getWrongCode(), phone)).status);
  return statuses;
}

describe('requestCode', () => {
  it('texts the E.164 form of a number as typed', async () => {
    await requestCode('015 11 98765-4321');

    expect(server.smsMessages).toEqual([{ phone: PHONE, text: expect.stringMatching(/^\d{6} /) }]);
  });

  it('sends no SMS to an unknown number', async () => {
    await requestCode(UNKNOWN_PHONE);

    expect(server.smsMessages).toEqual([]);
  });

  it('stores neither the code nor the number', async () => {
    const code = await requestCode();

    const { docs } = await server.firestore.collection('signInCodes').get();
    expect(JSON.stringify(docs[0].data())).not.toMatch(new RegExp(`"${code}"|987654321`));
  });

  it('refuses a landline', async () => {
    await expectRefusal(requestCode('(11) 3333-4444'), 'invalid-argument', 'landline_phone');
  });

  it.each([PHONE, UNKNOWN_PHONE])('throttles a resend to %s within 60 s', async (phone) => {
    await requestCode(phone);
    server.advanceTime(59_000);

    await expect(requestCode(phone)).rejects.toMatchObject({
      code: 'resource-exhausted',
      details: { reason: 'resend_throttled', retryAfterMs: 1_000 },
    });
  });

  it('throttles the sixth code in an hour', async () => {
    for (let requestIndex = 0; requestIndex < 5; requestIndex += 1) {
      await requestCode();
      server.advanceTime(MINUTE_MS);
    }

    await expect(requestCode()).rejects.toMatchObject({
      details: { retryAfterMs: 55 * MINUTE_MS },
    });
  });

  it('refuses a locked number', async () => {
    await requestCode();
    await submitWrongCodes(5);

    await expectRefusal(requestCode(), 'resource-exhausted', 'sign_in_locked');
  });

  it('names the missing SMS parameter', async () => {
    const url = { name: 'SMS_URL', value: () => '' };
    server = createTestServer({ smsSender: createHttpSmsSender({ url, secret: url }) });

    await expect(requestCode()).rejects.toThrow('Parameter SMS_URL is not set');
  });
});

describe('verifyCode', () => {
  it('returns a custom token for the user and a new device', async () => {
    const { customToken, deviceId } = await verifyCode(await requestCode());

    const payload = JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url').toString());
    expect(payload).toMatchObject({ uid: user.userId, claims: { deviceId } });
  });

  it('accepts a code once', async () => {
    const code = await requestCode();
    await verifyCode(code);

    expect(await verifyCode(code)).toEqual({ status: 'expired' });
  });

  it('expires a code after 5 min', async () => {
    const code = await requestCode();
    server.advanceTime(5 * MINUTE_MS);

    expect(await verifyCode(code)).toEqual({ status: 'expired' });
  });

  it('keeps an unexpired code valid after a resend', async () => {
    const firstCode = await requestCode();
    server.advanceTime(MINUTE_MS);
    await requestCode();

    expect(await verifyCode(firstCode)).toMatchObject({ status: 'verified' });
  });

  it.each([PHONE, UNKNOWN_PHONE])('locks %s at the fifth wrong code', async (phone) => {
    await requestCode(phone);

    expect(await submitWrongCodes(5, phone)).toEqual([
      'invalid',
      'invalid',
      'invalid',
      'invalid',
      'locked',
    ]);
  });

  it('refuses the correct code during a lockout', async () => {
    const code = await requestCode();
    await submitWrongCodes(5);

    expect(await verifyCode(code)).toEqual({ status: 'locked', retryAfterMs: 15 * MINUTE_MS });
  });

  it('counts wrong codes across resends', async () => {
    await requestCode();
    await submitWrongCodes(4);
    server.advanceTime(MINUTE_MS);
    await requestCode();

    expect(await submitWrongCodes(1)).toEqual(['locked']);
  });

  it('counts parallel wrong codes', async () => {
    const code = await requestCode();
    await submitWrongCodes(3);

    await Promise.all([verifyCode(getWrongCode()), verifyCode(getWrongCode())]);

    expect(await verifyCode(code)).toMatchObject({ status: 'locked' });
  });

  it('ends a lockout after 15 min', async () => {
    await requestCode();
    await submitWrongCodes(5);
    server.advanceTime(15 * MINUTE_MS);

    expect(await verifyCode(await requestCode())).toMatchObject({ status: 'verified' });
  });
});
