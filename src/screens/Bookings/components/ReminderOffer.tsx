import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui';
import { usePermission } from '../../../hooks/usePermission';
import { logError } from '../../../utils/logError';

/** Offers the notification permission until the user has answered the system's prompt. */
export function ReminderOffer() {
  const { t } = useTranslation('bookings');
  const { status, requestPermission } = usePermission('push');
  if (status !== 'undetermined') return null;

  return (
    <Banner
      tone="navy"
      icon="notifications-outline"
      message={t('reminder.offer')}
      onPress={() => void requestPermission().catch(logError)}
    />
  );
}
