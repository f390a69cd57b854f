import { StackActions, useNavigation } from '@react-navigation/native';
import { listPendingSettings } from '@soleira/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CalibrationFields, TestResult } from './CalibrationFields';
import { LockHealth } from './LockHealth';
import { RemoveLockSheet } from './RemoveLockSheet';
import { DiscardGuard } from '../../../../components/DiscardGuard';
import { Page } from '../../../../components/Page';
import { SubmitButton } from '../../../../components/SubmitButton';
import { Banner, Button, ItemRow, RowGroup } from '../../../../components/ui';
import { ROUTES } from '../../../../constants/routes';
import { useCalibration } from '../../../../hooks/locks/useCalibration';
import type { LockRemoval } from '../../../../hooks/locks/useLockRemoval';
import type { NamedLock } from '../../../../hooks/locks/useLocks';
import { useSettingsSubmission } from '../../../../hooks/locks/useSettingsSubmission';
import { useIsOnline } from '../../../../hooks/useConnectivity';
import type { LockSession } from '../../../../services/lockSetup/lockSession';
import { showToast } from '../../../../utils/showToast';

interface LockSettingsFormProps {
  session: LockSession;
  lock: NamedLock;
  removal: LockRemoval;
}

export function LockSettingsForm({ session, lock, removal }: LockSettingsFormProps) {
  const { id: lockId, spaceId, doorId } = lock;
  const { t } = useTranslation(['locks', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const calibration = useCalibration(session, lock, lock);
  const { submission, delivery, isLockUnreachable } = useSettingsSubmission(session, lock, () => {
    calibration.markSaved();
    showToast(t('common:saved'));
  });
  const pendingSettings = listPendingSettings(lock);
  const isAwaitingLock = pendingSettings.length > 0 && !calibration.isDirty;

  return (
    <Page
      title={t('settings.title')}
      footer={
        <>
          <TestResult calibration={calibration} />
          {isAwaitingLock ? (
            <>
              <Banner tone="danger" message={delivery.errorMessage} />
              <Banner
                tone="warning"
                icon="time-outline"
                message={t(isLockUnreachable ? 'pending.unreachable' : 'pending.message')}
              />
              <Button
                label={t('pending.send')}
                onPress={delivery.run}
                isDisabled={!isOnline && !isLockUnreachable}
                isPending={delivery.isPending}
              />
            </>
          ) : (
            <SubmitButton
              label={t('common:save')}
              submission={{ ...submission, run: () => submission.run(calibration.settings) }}
              isDisabled={!calibration.isDirty}
            />
          )}
        </>
      }>
      <LockHealth lock={lock} />
      <CalibrationFields calibration={calibration} pendingSettings={pendingSettings} />
      <RowGroup>
        <ItemRow
          icon="wifi-outline"
          title={t(lock.wifiSsid === null ? 'wifi.title' : 'settings.changeWifi')}
          subtitle={lock.wifiSsid ?? t('settings.wifiBenefit')}
          onPress={() => navigation.navigate(ROUTES.LOCK_WIFI, { spaceId, lockId })}
          isDisabled={!isOnline}
        />
        <ItemRow
          icon="list-outline"
          title={t('settings.accessLog')}
          onPress={() =>
            navigation.navigate(ROUTES.ACCESS_LOG, { spaceId, doorId: doorId ?? undefined })
          }
        />
        <ItemRow
          icon="swap-horizontal-outline"
          title={t('replace.action')}
          subtitle={t('replace.hint')}
          onPress={() =>
            navigation.dispatch(StackActions.replace(ROUTES.ADD_LOCK, { spaceId, doorId }))
          }
          isDisabled={!isOnline}
        />
      </RowGroup>
      <Button
        variant="dangerTint"
        label={t('remove.action')}
        onPress={() => setIsConfirmingRemoval(true)}
        isDisabled={!isOnline}
      />

      {isConfirmingRemoval && (
        <RemoveLockSheet
          lock={lock}
          removal={removal}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
      <DiscardGuard isEnabled={calibration.isDirty} />
    </Page>
  );
}
