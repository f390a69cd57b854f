import { formatPhone } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { ConnectivityBanner } from '../../components/ConnectivityBanner';
import { LoadStatus } from '../../components/LoadStatus';
import { Button, ScrollLayout, StatusMessage } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useAccessStatus } from '../../hooks/session/useAccessStatus';
import { useSignOut } from '../../hooks/session/useSession';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useUser } from '../../hooks/useUser';
import type { ScreenProps } from '../../navigation/types';

/** Also shown while the user's access is unknown, so that signing out is always possible. */
export function NoAccessScreen({ navigation }: ScreenProps<'NoAccess'>) {
  const { t } = useTranslation(['signIn', 'common']);
  const access = useAccessStatus();
  const isOnline = useIsOnline();
  const phone = useUser().data?.phone ?? '';
  const signOut = useSignOut();
  const signOutButton = (
    <Button
      variant="secondary"
      label={t('common:signOut')}
      onPress={signOut.run}
      isPending={signOut.isPending}
    />
  );

  if (access.status === 'unknown') {
    const isLoading = isOnline && !access.loadState.error;
    return (
      <ScrollLayout toolbar={<ConnectivityBanner />} footer={!isLoading && signOutButton}>
        <LoadStatus state={access.loadState} />
      </ScrollLayout>
    );
  }

  return (
    <ScrollLayout
      toolbar={<ConnectivityBanner />}
      footer={
        <>
          {signOutButton}
          <Button
            variant="text"
            label={t('noAccess.deleteAccount')}
            onPress={() => navigation.navigate(ROUTES.DELETE_ACCOUNT)}
          />
        </>
      }>
      <StatusMessage
        icon="key-outline"
        tone="brand"
        title={t('noAccess.title')}
        message={t('noAccess.message', { phone: formatPhone(phone) })}
      />
    </ScrollLayout>
  );
}
