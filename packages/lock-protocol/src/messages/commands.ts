import { settingsCodec } from './settings';
import type { CodecValue } from '../encoding/codec';
import { createListCodec, createUnionCodec } from '../encoding/composites';
import { blob, createEnumCodec, text, uuid } from '../encoding/scalars';

/** A lock accepts `open` for this long after its challenge, so a withheld command goes stale. */
export const OPEN_COMMAND_TIMEOUT_MS = 10_000;
const MAX_WIFI_NETWORK_COUNT = 20;

export const denialReasonCodec = createEnumCodec([
  'token_expired',
  'outside_window',
  'token_outdated',
  'grant_reduced',
  'grant_used',
  'device_revoked',
  'lock_removed',
  'command_expired',
  'command_not_permitted',
]);
export type LockDenialReason = CodecValue<typeof denialReasonCodec>;

const wifiStatusCodec = createEnumCodec(['connected', 'wrong_password', 'network_not_found']);
export type WifiStatus = CodecValue<typeof wifiStatusCodec>;

/** `open` needs an OpenToken; every other command needs a set-up token. */
export const commandCodec = createUnionCodec({
  open: { tag: 0x01, fields: { attemptId: uuid } },
  testActuation: { tag: 0x02, fields: { attemptId: uuid, settings: settingsCodec } },
  scanWifi: { tag: 0x03, fields: {} },
  configureWifi: { tag: 0x04, fields: { ssid: text, password: text } },
});
export type Command = CodecValue<typeof commandCodec>;

export const commandResultCodec = createUnionCodec({
  opened: { tag: 0x01, fields: { receipt: blob } },
  jammed: { tag: 0x02, fields: { receipt: blob } },
  denied: { tag: 0x03, fields: { reason: denialReasonCodec } },
  wifiNetworks: { tag: 0x04, fields: { ssids: createListCodec(text, MAX_WIFI_NETWORK_COUNT) } },
  wifiStatus: { tag: 0x05, fields: { status: wifiStatusCodec } },
});
export type CommandResult = CodecValue<typeof commandResultCodec>;
