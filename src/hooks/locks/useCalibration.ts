import { getLockSettings, lockSettingsSchema, type LockSettings } from '@soleira/domain';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLockAction } from './useLockAction';
import { runTestActuation } from '../../services/lockSetup/calibration';
import type { LockTarget } from '../../services/lockSetup/lockConnection';
import type { LockSession } from '../../services/lockSetup/lockSession';
import { createFormResolver } from '../../utils/createFormResolver';
import { logError } from '../../utils/logError';
import { useIsOnline } from '../useConnectivity';

export type Calibration = ReturnType<typeof useCalibration>;

/** The settings form and its test. Fields that the user has not edited follow `storedSettings`. */
export function useCalibration(
  session: LockSession,
  lock: LockTarget,
  storedSettings: LockSettings
) {
  const { t } = useTranslation('locks');
  const isOnline = useIsOnline();
  const [testedSettings, setTestedSettings] = useState<LockSettings | null>(null);
  const form = useForm<LockSettings>({
    resolver: createFormResolver(lockSettingsSchema),
    values: getLockSettings(storedSettings),
    resetOptions: { keepDirtyValues: true },
  });
  const [pulseMs, direction, standbyLight] = useWatch({
    control: form.control,
    name: ['pulseMs', 'direction', 'standbyLight'],
  });
  const settings = { pulseMs, direction, standbyLight };

  const test = useLockAction(lock.serial, async (signal) => {
    setTestedSettings(null);
    const request = { settings, promptMessage: t('test.prompt') };
    if ((await runTestActuation(session, lock, request, signal)) === 'cancelled') return;
    setTestedSettings(settings);
    session.runtime.gateways.system.playHaptic('success').catch(logError);
  });

  return {
    control: form.control,
    settings,
    isDirty: form.formState.isDirty,
    markSaved: () => form.reset(settings, { keepDirtyValues: false }),
    test,
    /** Only getting the set-up token needs the server. */
    canTest: isOnline || session.setupAccessByLockId.has(lock.id),
    /** The standby light has no effect on an actuation, so changing it keeps the result. */
    hasPassedTest: testedSettings?.pulseMs === pulseMs && testedSettings.direction === direction,
  };
}
