import { announcementTextSchema, MINUTE_MS, type CallableRequest } from '@soleira/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useRuntime } from '../../context/RuntimeContext';
import { createFormResolver } from '../../utils/createFormResolver';
import { useAction } from '../useAction';

const SEND_TIMEOUT_MS = 2 * MINUTE_MS;

type AnnouncementRequest = CallableRequest<'sendAnnouncement'>;

/** `review` validates the text and counts the recipients; `submission` then sends it. */
export function useAnnouncementForm(spaceId: string, onSent: (recipientCount: number) => void) {
  const { api, gateways } = useRuntime();
  const form = useForm({
    resolver: createFormResolver(announcementTextSchema),
    defaultValues: { title: '', body: '' },
  });
  const [request, setRequest] = useState<AnnouncementRequest | null>(null);
  const [recipientCount, setRecipientCount] = useState<number | null>(null);

  const review = useAction(() =>
    form.handleSubmit(async ({ title, body }) => {
      const { activeMemberCount } = await api.callFunction('getSpaceSummary', { spaceId });
      // An unchanged text keeps its `requestId`, so a retry at any later time sends no duplicate.
      if (request?.title !== title || request.body !== body) {
        setRequest({ requestId: gateways.system.generateUuid(), spaceId, title, body });
      }
      setRecipientCount(activeMemberCount);
    })()
  );

  const submission = useAction(async (confirmedRequest: AnnouncementRequest) => {
    const response = await api.callFunction('sendAnnouncement', confirmedRequest, {
      timeoutMs: SEND_TIMEOUT_MS,
    });
    setRecipientCount(null);
    onSent(response.recipientCount);
  });

  return {
    form,
    review,
    submission,
    confirmation: request && recipientCount !== null ? { request, recipientCount } : null,
    closeConfirmation() {
      setRecipientCount(null);
      submission.clearError();
    },
  };
}
