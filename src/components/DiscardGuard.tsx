import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ui';

interface DiscardGuardProps {
  isEnabled: boolean;
  /** Replaces the question about unsaved changes. */
  texts?: Record<'title' | 'message' | 'confirm' | 'dismiss', string>;
}

/** Asks before leaving a screen. Pass `isDirty && !submission.isPending`, so saving can leave. */
export function DiscardGuard({ isEnabled, texts }: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  const { title, message, confirm, dismiss } = texts ?? t('discard', { returnObjects: true });
  return (
    <ConfirmSheet
      title={title}
      message={message}
      confirmButton={{
        variant: 'danger',
        label: confirm,
        onPress() {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        },
      }}
      dismissLabel={dismiss}
      onClose={() => setBlockedAction(null)}
    />
  );
}
