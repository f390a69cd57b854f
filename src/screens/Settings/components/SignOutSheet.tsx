import { useTranslation } from 'react-i18next';

import { Banner, ConfirmSheet } from '../../../components/ui';
import { useSignOut } from '../../../hooks/session/useSession';
import { useIsOnline } from '../../../hooks/useConnectivity';

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['settings', 'common']);
  const isOnline = useIsOnline();
  const signOut = useSignOut();

  return (
    <ConfirmSheet
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmButton={{
        variant: 'danger',
        label: t('common:signOut'),
        onPress: signOut.run,
        isPending: signOut.isPending,
      }}
      errorMessage={signOut.errorMessage}
      onClose={onClose}>
      {!isOnline && (
        <Banner tone="warning" icon="cloud-offline-outline" message={t('signOut.offline')} />
      )}
    </ConfirmSheet>
  );
}
