import fc from 'fast-check';

import {
  commandCodec,
  commandResultCodec,
  createFrameParser,
  decodeMessage,
  deriveBleId,
  encodeAdvertisement,
  encodeMessage,
  pairingOfferCodec,
  parseAdvertisement,
  parseOrNull,
  parseQrPayload,
  parseSerial,
  requestCodec,
  responseCodec,
  splitIntoPackets,
} from '.';

const FUZZ_PARAMETERS = { seed: 20270301, numRuns: 2000 };

/** Mostly small bytes, so that tags, counts and lengths are often valid. */
const messageArbitrary = fc
  .array(fc.oneof(fc.nat(7), fc.constant(0), fc.integer({ min: 0x80, max: 0x85 }), fc.nat(255)), {
    maxLength: 40,
  })
  .map((bytes) => Uint8Array.of(1, ...bytes));

describe('frames', () => {
  it('reassembles any messages at any packet length', () => {
    const messagesArbitrary = fc.array(
      fc.uint8Array({ minLength: 1, maxLength: 300, size: 'max' }),
      { maxLength: 3 }
    );
    const property = fc.property(
      messagesArbitrary,
      fc.integer({ min: 1, max: 244 }),
      (messages, packetLength) => {
        const packets = messages.flatMap((message) => splitIntoPackets(message, packetLength));

        expect(packets.flatMap(createFrameParser())).toEqual(messages);
      }
    );

    fc.assert(property, { ...FUZZ_PARAMETERS, numRuns: 200 });
  });

  it('throws nothing but LockProtocolError for arbitrary packets', () => {
    const property = fc.property(fc.array(fc.uint8Array()), (packets) => {
      expect(() => parseOrNull(() => packets.flatMap(createFrameParser()))).not.toThrow();
    });

    fc.assert(property, FUZZ_PARAMETERS);
  });

  it.each([
    [0, [0x00, 0x00]],
    [12289, [0x30, 0x01]],
  ])('refuses a length prefix of %d before its bytes arrive', (length, prefix) => {
    expect(() => createFrameParser()(Uint8Array.from(prefix))).toThrow(`received ${length}`);
  });
});

describe('decodeMessage', () => {
  it.each(
    Object.entries({
      requestCodec,
      responseCodec,
      commandCodec,
      commandResultCodec,
      pairingOfferCodec,
    })
  )(
    'with %s refuses arbitrary bytes or reads a value that encodes to the same bytes',
    (_name, codec) => {
      let acceptedCount = 0;
      const property = fc.property(messageArbitrary, (message) => {
        const value = parseOrNull(() => decodeMessage(codec, message));
        if (!value) return;
        acceptedCount += 1;
        expect(encodeMessage(codec, value)).toEqual(message);
      });

      fc.assert(property, { ...FUZZ_PARAMETERS, numRuns: 5000 });
      expect(acceptedCount).toBeGreaterThan(0);
    }
  );

  it.each([
    ['another version', [2, 0x04], 'unsupported_version'],
    ['no bytes', [], 'malformed_message'],
    ['an unknown tag', [1, 0x7f], 'malformed_message'],
    ['a truncated field', [1, 0x02, 0, 5, 1], 'malformed_message'],
    ['a trailing byte', [1, 0x04, 0], 'malformed_message'],
  ])('refuses %s', (_label, bytes, code) => {
    expect(() => decodeMessage(requestCodec, Uint8Array.from(bytes))).toThrow(
      expect.objectContaining({ code })
    );
  });
});

describe('serials', () => {
  it.each(['SL12345678', 'sl-1234-5678', ' SL 1234 5678\n', 'SL\u20131234\u00a05678'])(
    'reads %j as SL12345678',
    (input) => {
      expect(parseSerial(input)).toBe('SL12345678');
    }
  );

  it.each(['soleira:lock:SL12345678', 'SOLEIRA:LOCK:SL12345678'])(
    'reads the QR payload %s',
    (payload) => {
      expect(parseQrPayload(payload)).toBe('SL12345678');
    }
  );

  it.each([
    'SL12345678',
    'https://example.com/soleira:lock:SL12345678',
    'soleira:lock:',
    'soleira:lock:../locks',
  ])('refuses the QR payload %s', (payload) => {
    expect(parseQrPayload(payload)).toBeNull();
  });

  it('returns null or a canonical serial for any QR payload', () => {
    const suffixArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.stringMatching(/^[\w -]{0,24}$/)
    );
    const property = fc.property(
      fc.constantFrom('', 'soleira:lock:'),
      suffixArbitrary,
      (prefix, suffix) => {
        expect(String(parseQrPayload(prefix + suffix))).toMatch(/^(null|[A-Z0-9]{6,20})$/);
      }
    );

    fc.assert(property, FUZZ_PARAMETERS);
  });
});

describe('advertisements', () => {
  it('identifies a lock by the bleId of its serial', () => {
    expect(parseAdvertisement(encodeAdvertisement('SL12345678', true))).toEqual({
      bleId: deriveBleId('SL12345678'),
      isPairing: true,
      serialSuffix: '5678',
    });
  });

  it('fits the 13 bytes that a scan response leaves beside a 128-bit UUID', () => {
    expect(encodeAdvertisement('S'.repeat(20), false)).toHaveLength(13);
  });

  it('returns null for foreign service data', () => {
    expect(parseAdvertisement(Uint8Array.of(1, 2, 3))).toBeNull();
  });
});
