import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRuntime } from '../../context/RuntimeContext';
import { useAction } from '../useAction';

/** "Confirm each opening". Changing it in either direction takes the check that it enables. */
export function useConfirmationSetting() {
  const { t } = useTranslation('settings');
  const { deviceSettings, gateways } = useRuntime();
  const [failure, setFailure] = useState<'failed' | 'unavailable'>();

  const change = useAction(async (confirmEachOpening: boolean) => {
    setFailure(undefined);
    const result = await gateways.biometrics.authenticateUser(
      t(confirmEachOpening ? 'confirmation.turnOnPrompt' : 'confirmation.turnOffPrompt')
    );
    // A phone whose passcode was removed can never pass the check, so it may turn the setting off.
    const isExempt = result === 'unavailable' && !confirmEachOpening;

    if (result === 'authenticated' || isExempt) deviceSettings.setState({ confirmEachOpening });
    else if (result !== 'cancelled') setFailure(result);
  });

  return {
    isEnabled: useStore(deviceSettings, (settings) => settings.confirmEachOpening),
    setIsEnabled: change.run,
    errorMessage: failure ? t(`confirmation.${failure}`) : change.errorMessage,
  };
}
