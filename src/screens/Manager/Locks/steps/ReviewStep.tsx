import { useTranslation } from 'react-i18next';

import { Banner, RowGroup } from '../../../../components/ui';
import type { Calibration } from '../../../../hooks/locks/useCalibration';
import type { NamedLock } from '../../../../hooks/locks/useLocks';
import { useSetupCompletion } from '../../../../hooks/locks/useSetupCompletion';
import type { LockTarget } from '../../../../services/lockSetup/lockConnection';
import type { LockSession } from '../../../../services/lockSetup/lockSession';
import { DetailRow } from '../components/DetailRow';
import { ServerStepFooter } from '../components/ServerStepFooter';
import { StepPage, type StepActions } from '../components/StepPage';

interface ReviewStepProps extends StepActions {
  session: LockSession;
  lock: LockTarget & Pick<NamedLock, 'name' | 'wifiSsid'>;
  calibration: Calibration;
  onSaved: () => void;
}

export function ReviewStep({ session, lock, calibration, onSaved, ...actions }: ReviewStepProps) {
  const { t } = useTranslation(['locks', 'common']);
  const completion = useSetupCompletion(session, lock, onSaved);
  const { pulseMs, direction, standbyLight } = calibration.settings;

  return (
    <StepPage
      step="review"
      // `onPreviousStep` would intercept the navigation that follows saving.
      {...(!completion.isPending && actions)}
      footer={
        <ServerStepFooter
          label={t('common:save')}
          onPress={() => completion.run(calibration.settings)}
          isPending={completion.isPending}
          errorMessage={completion.errorMessage}
        />
      }>
      <RowGroup>
        <DetailRow label={t('review.door')} value={lock.name} />
        <DetailRow label={t('serial')} value={lock.serial} />
        <DetailRow label={t('review.wifi')} value={lock.wifiSsid ?? t('review.noWifi')} />
        <DetailRow
          label={t('setting.pulseMs')}
          value={t('setting.pulseValue', { value: pulseMs })}
        />
        <DetailRow label={t('setting.direction')} value={t(`direction.${direction}`)} />
        <DetailRow label={t('setting.standbyLight')} value={t(`standbyLight.${standbyLight}`)} />
      </RowGroup>
      {!calibration.hasPassedTest && <Banner tone="warning" message={t('review.untested')} />}
    </StepPage>
  );
}
