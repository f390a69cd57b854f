import { DEFAULT_LOCK_SETTINGS, type LockPairing } from '@soleira/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DoorStep } from './DoorStep';
import { ReviewStep } from './ReviewStep';
import { WifiStep } from './WifiStep';
import { Button } from '../../../../components/ui';
import { useCalibration } from '../../../../hooks/locks/useCalibration';
import { useLock } from '../../../../hooks/locks/useLocks';
import type { LockSession } from '../../../../services/lockSetup/lockSession';
import { CalibrationFields, TestResult } from '../components/CalibrationFields';
import type { SetupStep } from '../components/StepBar';
import { StepPage } from '../components/StepPage';

interface PairedLockStepsProps {
  session: LockSession;
  spaceId: string;
  pairing: LockPairing;
  initialDoorId: string | null;
  onDiscard: (() => void) | undefined;
  onSaved: () => void;
}

export function PairedLockSteps(props: PairedLockStepsProps) {
  const { session, spaceId, pairing, initialDoorId, onDiscard, onSaved } = props;
  const { t } = useTranslation();
  const [step, setStep] = useState<Exclude<SetupStep, 'find' | 'pair'>>(
    pairing.doorId === null ? 'door' : 'wifi'
  );
  const [joinedSsid, setJoinedSsid] = useState<string | null>(null);
  // On the lock's access point the phone is offline, so the lock's document may not have arrived.
  const storedLock = useLock(spaceId, pairing.lockId).data;
  const lock = {
    id: pairing.lockId,
    serial: pairing.serial,
    name: storedLock?.name ?? '',
    localAddress: storedLock?.localAddress ?? null,
    wifiSsid: joinedSsid ?? storedLock?.wifiSsid ?? null,
  };
  const calibration = useCalibration(session, lock, DEFAULT_LOCK_SETTINGS);

  function leaveCalibration(nextStep: 'wifi' | 'review') {
    calibration.test.cancel();
    setStep(nextStep);
  }

  switch (step) {
    case 'door':
      return (
        <DoorStep
          spaceId={spaceId}
          lockId={lock.id}
          initialDoorId={initialDoorId}
          onAssigned={() => setStep('wifi')}
          onDiscard={onDiscard}
        />
      );
    case 'wifi':
      return (
        <WifiStep
          session={session}
          lock={lock}
          wifiSsid={lock.wifiSsid}
          onCompleted={(ssid) => {
            setJoinedSsid(ssid);
            setStep('calibrate');
          }}
          onDiscard={onDiscard}
        />
      );
    case 'calibrate':
      return (
        <StepPage
          step="calibrate"
          onPreviousStep={() => leaveCalibration('wifi')}
          onDiscard={onDiscard}
          footer={
            <>
              <TestResult calibration={calibration} />
              <Button label={t('continue')} onPress={() => leaveCalibration('review')} />
            </>
          }>
          <CalibrationFields calibration={calibration} />
        </StepPage>
      );
    case 'review':
      return (
        <ReviewStep
          session={session}
          lock={lock}
          calibration={calibration}
          onSaved={onSaved}
          onPreviousStep={() => setStep('calibrate')}
          onDiscard={onDiscard}
        />
      );
  }
}
