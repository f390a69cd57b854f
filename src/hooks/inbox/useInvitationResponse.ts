import type { CallableRequest } from '@soleira/domain';
import { useState } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { useAction } from '../useAction';

export type InvitationResponse = CallableRequest<'respondInvitation'>['response'];

export function useInvitationResponse(
  grantId: string,
  onResponded: (response: InvitationResponse) => void
) {
  const { api } = useRuntime();
  const [lastResponse, setLastResponse] = useState<InvitationResponse>();

  const submission = useAction(async (response: InvitationResponse) => {
    setLastResponse(response);
    await api.callFunction('respondInvitation', { grantId, response });
    onResponded(response);
  });

  return { submission, pendingResponse: submission.isPending ? lastResponse : undefined };
}
