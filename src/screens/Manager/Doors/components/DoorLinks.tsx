import { useNavigation } from '@react-navigation/native';
import type { Door } from '@soleira/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BulkGrantSheet } from './BulkGrantSheet';
import { ItemRow, RowGroup } from '../../../../components/ui';
import { ROUTES } from '../../../../constants/routes';
import { useLockNavigation } from '../../../../hooks/locks/useLockNavigation';
import { useLocks } from '../../../../hooks/locks/useLocks';
import { useIsOnline } from '../../../../hooks/useConnectivity';

export function DoorLinks({ door }: { door: Door }) {
  const { t } = useTranslation('doors');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isConfirmingGrant, setIsConfirmingGrant] = useState(false);
  const navigateToLock = useLockNavigation();
  const lock = useLocks(door.spaceId).data?.find(({ id }) => id === door.lockId);
  const params = { spaceId: door.spaceId, doorId: door.id };

  return (
    <>
      <RowGroup>
        <ItemRow
          icon="people-outline"
          title={t('links.access')}
          onPress={() => navigation.navigate(ROUTES.DOOR_ACCESS, params)}
        />
        <ItemRow
          icon="key-outline"
          title={t('bulkGrant.action')}
          onPress={() => setIsConfirmingGrant(true)}
          isDisabled={!isOnline}
        />
        {door.lockId === null ? (
          <ItemRow
            icon="add"
            iconTone="brand"
            title={t('links.addLock')}
            subtitle={t('links.addLockHint')}
            onPress={() => navigation.navigate(ROUTES.ADD_LOCK, params)}
          />
        ) : (
          <ItemRow
            icon="lock-closed-outline"
            title={t('links.lock')}
            subtitle={lock?.serial}
            onPress={lock && (() => navigateToLock(lock))}
          />
        )}
        <ItemRow
          icon="list-outline"
          title={t('links.log')}
          onPress={() => navigation.navigate(ROUTES.ACCESS_LOG, params)}
        />
      </RowGroup>
      {isConfirmingGrant && (
        <BulkGrantSheet door={door} onClose={() => setIsConfirmingGrant(false)} />
      )}
    </>
  );
}
