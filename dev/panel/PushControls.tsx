import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { PushMessage } from '../../functions/src/messaging/senders';
import { ItemRow, RowGroup, SectionTitle } from '../../src/components/ui';
import { logError } from '../../src/utils/logError';
import { requestDevServer } from '../app/devServerClient';
import type { FakePhoneState } from '../fakes/fakePhoneState';

interface PushControlsProps {
  phoneState: FakePhoneState;
  onClose: () => void;
}

/** Replaces the system's notification tray: lists this phone's push messages, and emits a tap. */
export function PushControls({ phoneState, onClose }: PushControlsProps) {
  const token = useStore(phoneState, (state) => state.pushToken);
  const [messages, setMessages] = useState<PushMessage[]>([]);

  useEffect(() => {
    requestDevServer<PushMessage[]>('/push-messages', { token }).then(setMessages, logError);
  }, [token]);

  function sendTestMessage() {
    requestDevServer<PushMessage[]>('/push-messages/test', { token }).then(setMessages, logError);
  }

  return (
    <>
      <SectionTitle title="Push messages" />
      <RowGroup>
        <ItemRow icon="paper-plane-outline" title="Send a test message" onPress={sendTestMessage} />
        {messages.map(({ title, body, data }) => (
          <ItemRow
            key={data.notificationId}
            icon="notifications-outline"
            title={title}
            subtitle={body}
            subtitleLineCount={2}
            onPress={() => {
              onClose();
              phoneState.setState({ tappedPushData: data });
            }}
          />
        ))}
      </RowGroup>
    </>
  );
}
