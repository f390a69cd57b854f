import { DomainError } from '@soleira/domain';
import type { CallableRequest } from 'firebase-functions/v2/https';

import type { Caller, ServerContext } from './context';
import { findDocument } from '../firestore/documents';

/** An ID token outlives a sign-out by up to an hour, so every call checks the device document. */
export async function authenticateCaller(
  context: ServerContext,
  auth: CallableRequest['auth']
): Promise<Caller> {
  const deviceId: unknown = auth?.token.deviceId;
  if (!auth || typeof deviceId !== 'string') {
    throw new DomainError('not_signed_in', 'The request has no ID token with a deviceId claim');
  }

  const device = await findDocument(context, context.collections.devices.doc(deviceId));
  if (device?.userId !== auth.uid || device.revokedAt !== null) {
    throw new DomainError('device_revoked', `Device ${deviceId} is signed out`);
  }
  return { userId: auth.uid, deviceId };
}
