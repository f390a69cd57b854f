const QR_PREFIX = 'soleira:lock:';
const SERIAL_PATTERN = /^[A-Za-z0-9]{6,20}$/;

/** Accepts a serial as typed, in either case and with spaces or hyphens. Null if it is not one. */
export function parseSerial(input: string): string | null {
  const serial = input.replace(/[\s\u2010-\u2015-]/g, '');
  return SERIAL_PATTERN.test(serial) ? serial.toUpperCase() : null;
}

export function formatQrPayload(serial: string): string {
  return QR_PREFIX + serial;
}

/** Returns the serial, or null for a QR code that is not a lock's. */
export function parseQrPayload(payload: string): string | null {
  const hasPrefix = payload.slice(0, QR_PREFIX.length).toLowerCase() === QR_PREFIX;
  return hasPrefix ? parseSerial(payload.slice(QR_PREFIX.length)) : null;
}
