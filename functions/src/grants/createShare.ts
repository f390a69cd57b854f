import {
  planShare,
  requireMobilePhone,
  type CallableRequest,
  type CallableResponse,
  type Door,
  type Locale,
  type Membership,
} from '@soleira/domain';

import { addInvitation, loadInvitationState, type InvitationText } from './addInvitation';
import { listActiveDoorGrants } from './grantQueries';
import { grantTexts } from './texts';
import { requireDocument } from '../firestore/documents';
import { requireActiveMember } from '../members/authorization';
import { formatSmsName } from '../messaging/formatSmsName';
import type { CallerContext } from '../runtime/context';
import { runTransaction, type TransactionScope } from '../runtime/transaction';

export function createShare(
  context: CallerContext,
  { requestId, doorId, inviteePhone, ...shareRequest }: CallableRequest<'createShare'>
): Promise<CallableResponse<'createShare'>> {
  const phone = requireMobilePhone('inviteePhone', inviteePhone);

  return runTransaction(context, async (scope) => {
    const [state, { door, sharer }, sharerGrants] = await Promise.all([
      loadInvitationState(scope, requestId, phone),
      requireSharer(scope, doorId),
      // Reading the parent here makes its concurrent revocation conflict with this transaction.
      listActiveDoorGrants(scope, doorId, scope.caller.userId),
    ]);
    if (state.isRepeatedRequest) return { grantId: state.grantId };

    const { plan, violation } = planShare(door, sharerGrants, shareRequest, scope.now);
    if (violation) throw violation;

    addInvitation(scope, state, {
      spaceId: door.spaceId,
      plans: [plan],
      getText: (locale) => buildInvitationText(sharer, door, locale),
    });
    return { grantId: state.grantId };
  });
}

async function requireSharer(scope: TransactionScope<CallerContext>, doorId: string) {
  // Read outside the transaction, whose other reads wait for the first one to return.
  const { firestore, collections } = scope;
  const door = await requireDocument({ firestore }, collections.doors.doc(doorId));
  return { door, sharer: await requireActiveMember(scope, door.spaceId) };
}

function buildInvitationText(sharer: Membership, door: Door, locale: Locale): InvitationText {
  const texts = grantTexts[locale];
  return {
    title: texts.keyInvitationTitle,
    body: `${door.name} · ${sharer.spaceName}`,
    smsText: texts.formatKeySms({
      sharerName: formatSmsName(sharer.displayName),
      subjectName: formatSmsName(door.name),
      spaceName: formatSmsName(sharer.spaceName),
    }),
  };
}
