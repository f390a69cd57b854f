import { useTranslation } from 'react-i18next';

import { LockRow } from './components/LockRow';
import { ListPage } from '../../../components/Page';
import { Button, Card } from '../../../components/ui';
import { ROUTES } from '../../../constants/routes';
import { useLockNavigation } from '../../../hooks/locks/useLockNavigation';
import { useLocks } from '../../../hooks/locks/useLocks';
import { useManagedSpace } from '../../../hooks/manager/useManagedSpace';
import { useNow } from '../../../hooks/useNow';
import type { ScreenProps } from '../../../navigation/types';

export function LocksScreen({ route, navigation }: ScreenProps<'Locks'>) {
  const { spaceId } = route.params;
  const { t } = useTranslation('locks');
  const { spaceName } = useManagedSpace(spaceId);
  const now = useNow();
  const locks = useLocks(spaceId);
  const navigateToLock = useLockNavigation();

  return (
    <ListPage
      title={t('title')}
      subtitle={spaceName}
      list={locks}
      emptyMessage={{
        icon: 'lock-closed-outline',
        title: t('list.empty'),
        message: t('list.emptyHint'),
      }}
      renderItem={(lock) => (
        <Card>
          <LockRow lock={lock} now={now} onPress={() => navigateToLock(lock)} />
        </Card>
      )}
      // Enabled offline, because the phone may already be on the lock's access point.
      footer={
        <Button
          icon="add"
          label={t('add')}
          onPress={() => navigation.navigate(ROUTES.ADD_LOCK, { spaceId })}
        />
      }
    />
  );
}
