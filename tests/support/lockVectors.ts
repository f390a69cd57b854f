import * as protocol from '@soleira/lock-protocol';

const ISSUED_AT = Date.parse('2027-03-01T12:00:00Z');
const EXPIRES_AT = Date.parse('2027-03-02T12:00:00Z');

const fillBytes = (value, byteCount) => new Uint8Array(byteCount).fill(value);
const fillUuid = (digit) => '00000000-0000-0000-0000-000000000000'.replaceAll('0', digit);

/** Computes the test vectors of docs/lock-protocol.md from the inputs that it lists. */
export function computeLockVectors() {
  const [lockId, grantId, userId, deviceId, attemptId] = [...'12345'].map(fillUuid);
  const [serial, firmware] = ['SL12345678', '1.0.0'];
  const settings = { pulseMs: 800, direction: 'cw', standbyLight: 'dim' };
  const [challenge, phoneNonce] = [fillBytes(0xc1, 16), fillBytes(0xc2, 16)];
  const lockPrivateKey = fillBytes(0xa1, 32);
  const serverPublicKey = protocol.getPairingPublicKey(fillBytes(0xa2, 32));
  const lockSecret = protocol.deriveLockSecret(lockPrivateKey, serverPublicKey, lockId);
  const deviceKey = protocol.deriveDeviceKey(lockSecret, deviceId);

  const claims = {
    lockId,
    grantId,
    userId,
    deviceId,
    attemptId,
    issuedAt: ISSUED_AT,
    expiresAt: EXPIRES_AT,
    grantRevision: 2,
    isSingleUse: false,
  };
  const signFields = (format, fields = {}) =>
    protocol.signRecord(format, lockSecret, { ...claims, ...fields });
  const sealFields = (format, fields) =>
    protocol.sealRecord(format, { lockId, lockSecret }, fields, (byteCount) =>
      fillBytes(0xc3, byteCount)
    );
  const encodeFrame = (codec, message) =>
    protocol.splitIntoPackets(protocol.encodeMessage(codec, message), protocol.MAX_FRAME_LENGTH)[0];

  const token = signFields(protocol.openTokenFormat, {
    nonce: protocol.encodeBase64(fillBytes(0xc4, 16)),
    validWindows: [{ startsAt: ISSUED_AT, endsAt: EXPIRES_AT }],
  });
  const receipt = { ...claims, sequence: 7, at: ISSUED_AT, channel: 'ble', outcome: 'opened' };
  const sealedReceipt = sealFields(protocol.receiptFormat, receipt);
  const report = {
    counter: 9,
    at: ISSUED_AT,
    stateVersion: 3,
    settings,
    oldestSequence: 1,
    firmware,
    wifiSsid: 'Casa',
    localAddress: null,
  };
  const cipher = protocol.createCommandCipher({ deviceKey, challenge, phoneNonce, counter: 1 });

  return {
    advertisement: protocol.encodeAdvertisement(serial, true),
    serverPublicKey,
    pairingOffer: protocol.encodeMessage(protocol.pairingOfferCodec, {
      type: 'ready',
      serial,
      firmware,
      publicKey: protocol.getPairingPublicKey(lockPrivateKey),
    }),
    lockSecret,
    pairingConfirmation: signFields(protocol.pairingConfirmationFormat),
    deviceKey,
    openToken: token,
    setupToken: signFields(protocol.setupTokenFormat),
    lockState: signFields(protocol.stateFormat, {
      version: 3,
      settings,
      minIssuedAt: 0,
      reducedGrants: [{ grantId, minRevision: 2 }],
      revokedDeviceIds: [fillUuid('6')],
    }),
    signedTime: signFields(protocol.timeFormat, {
      nonce: fillBytes(0xc5, 16),
      serverTime: ISSUED_AT,
    }),
    receiptAcknowledgement: signFields(protocol.receiptAcknowledgementFormat, { sequence: 7 }),
    sealedReceipt,
    sealedReport: sealFields(protocol.reportFormat, report),
    greetingFrame: encodeFrame(protocol.responseCodec, {
      type: 'greeting',
      challenge,
      lockTime: ISSUED_AT,
      stateVersion: 3,
      lastSequence: 6,
    }),
    openRequestFrame: encodeFrame(protocol.requestCodec, {
      type: 'command',
      tokenKind: 'open',
      token,
      phoneNonce,
      counter: 1,
      ciphertext: cipher.encryptCommand({ type: 'open', attemptId }),
    }),
    openedResponseFrame: encodeFrame(protocol.responseCodec, {
      type: 'commandResult',
      ciphertext: cipher.encryptResult({ type: 'opened', receipt: sealedReceipt }),
    }),
    syncRequest: sealFields(protocol.syncRequestFormat, {
      report,
      canHold: true,
      receipts: [receipt],
      denials: [],
    }),
    syncResponse: sealFields(protocol.syncResponseFormat, {
      requestCounter: 9,
      receivedAt: ISSUED_AT,
      acknowledgedSequence: 7,
      signedState: null,
      commands: [claims],
    }),
  };
}
