import { Banner } from './ui';
import { usePermission } from '../hooks/usePermission';
import { logError } from '../utils/logError';

/** Offers the notification permission until the user has answered the system's prompt. */
export function PushPermissionOffer({ message }: { message: string }) {
  const { status, requestPermission } = usePermission('push');
  if (status !== 'undetermined') return null;

  return (
    <Banner
      tone="navy"
      icon="notifications-outline"
      message={message}
      onPress={() => void requestPermission().catch(logError)}
    />
  );
}
