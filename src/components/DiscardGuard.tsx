import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ui';

/** Asks before leaving a screen. Pass `isDirty && !submission.isPending`, so saving can leave. */
export function DiscardGuard({ isEnabled }: { isEnabled: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t('discard.title')}
      message={t('discard.message')}
      confirmButton={{
        variant: 'danger',
        label: t('discard.confirm'),
        onPress() {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        },
      }}
      dismissLabel={t('discard.dismiss')}
      onClose={() => setBlockedAction(null)}
    />
  );
}
