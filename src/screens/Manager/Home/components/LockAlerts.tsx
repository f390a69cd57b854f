import { useNavigation } from '@react-navigation/native';
import type { Membership } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../../components/ui';
import { ROUTES } from '../../../../constants/routes';
import { useLockAlerts } from '../../../../hooks/locks/useLockAlerts';

/** A Wi-Fi outage affects every lock; one banner each would push the menu off the screen. */
const MAX_LISTED_ALERTS = 3;

export function LockAlerts({ manager }: { manager: Membership }) {
  const { t } = useTranslation('manager');
  const navigation = useNavigation();
  const alerts = useLockAlerts(manager);

  if (alerts.length > MAX_LISTED_ALERTS) {
    return (
      <Banner
        tone="warning"
        message={t('lockAlerts', { lockCount: alerts.length })}
        onPress={() => navigation.navigate(ROUTES.LOCKS, { spaceId: manager.spaceId })}
      />
    );
  }
  return alerts.map(({ lockId, message, showLock }) => (
    <Banner key={lockId} tone="warning" message={message} onPress={showLock} />
  ));
}
