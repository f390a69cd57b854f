// The app's entry point. Metro does not tree-shake, so nothing here imports X25519.
export * from './clock';
export * from './commands';
export { connectToLock, type LockConnection } from './connectToLock';
export * from './pairing';
export * from './relay';
export type { GetRandomBytes } from '../crypto/keys';
export { decodeBase64, encodeBase64 } from '../encoding/text';
export * from '../LockProtocolError';
export type { LockDenialReason } from '../messages/commands';
export { getTokenTimeDenial } from '../messages/tokens';
export * from '../serial';
export * from '../transport/bluetooth';
export * from '../transport/localHttp';
export type { LockLink, LockLinkListener, LockTransport } from '../transport/LockTransport';
