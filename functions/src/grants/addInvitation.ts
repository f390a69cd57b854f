import { randomUUID } from 'node:crypto';

import {
  buildShareGrant,
  DomainError,
  type Grant,
  type Locale,
  type SharePlan,
} from '@soleira/domain';

import { consumeInvitationQuota, listRecentInvitationTimes } from './invitationQuota';
import { addUser, getUserPhones } from '../accounts/userRegistry';
import { findDocument } from '../firestore/documents';
import { deriveId } from '../firestore/ids';
import { addNotification, findRecipient, type Recipient } from '../messaging/notifyUser';
import type { CallerContext } from '../runtime/context';
import type { TransactionScope } from '../runtime/transaction';

interface InvitationState {
  /** The id of the invitation's first grant. */
  grantId: string;
  isRepeatedRequest: boolean;
  phone: string;
  /** Undefined for a number that is not registered. */
  invitee: Recipient | undefined;
  recentInvitationTimes: number[];
}

export interface InvitationText {
  title: string;
  body: string;
  smsText: string;
}

interface NewInvitation {
  spaceId: string;
  plans: SharePlan[];
  grantFields?: Pick<Grant, 'bookingId' | 'isMeetingGuest'>;
  getText(locale: Locale): InvitationText;
}

/** Makes every read that `addInvitation` needs. */
export async function loadInvitationState(
  scope: TransactionScope<CallerContext>,
  requestId: string,
  phone: string
): Promise<InvitationState> {
  const grantId = deriveId('grant', scope.caller.userId, requestId);
  const [invitee, existingGrant, recentInvitationTimes] = await Promise.all([
    findInvitee(scope, phone),
    findDocument(scope, scope.collections.grants.doc(grantId)),
    listRecentInvitationTimes(scope),
  ]);
  const isRepeatedRequest = existingGrant !== undefined;
  return { grantId, isRepeatedRequest, phone, invitee, recentInvitationTimes };
}

/** Writes a pending share per plan, registers a new number, and sends one Inbox item and one SMS. */
export function addInvitation(
  scope: TransactionScope<CallerContext>,
  state: InvitationState,
  { spaceId, plans, grantFields, getText }: NewInvitation
): void {
  const { grantId, phone } = state;
  if (state.invitee?.userId === scope.caller.userId) {
    const message = `inviteePhone must not be the caller's own number, received ${phone}`;
    throw new DomainError('self_invitation', message, { field: 'inviteePhone' });
  }
  consumeInvitationQuota(scope, state.recentInvitationTimes);
  const invitee = state.invitee ?? registerInvitee(scope, phone);

  for (const [index, { parent, terms }] of plans.entries()) {
    const share = buildShareGrant(parent, {
      ...terms,
      ...grantFields,
      id: index === 0 ? grantId : randomUUID(),
      userId: invitee.userId,
      inviteePhone: phone,
      createdAt: scope.now,
    });
    scope.transaction.create(scope.collections.grants.doc(share.id), share);
  }

  const { smsText, ...inboxText } = getText(invitee.locale);
  const topic = 'invitation_received';
  addNotification(scope, invitee, { spaceId, topic, refId: grantId, getText: () => inboxText });
  scope.outbox.smsMessages.push({ phone, text: smsText });
}

async function findInvitee(scope: TransactionScope, phone: string): Promise<Recipient | undefined> {
  const userPhone = await findDocument(scope, getUserPhones(scope.firestore).doc(phone));
  return userPhone && findRecipient(scope, userPhone.userId);
}

function registerInvitee(scope: TransactionScope, phone: string): Recipient {
  const { id: userId, locale } = addUser(scope, { phone, displayName: '' });
  return { userId, locale, devices: [] };
}
