import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from './ui';
import { ROUTES } from '../constants/routes';
import { useCredentialStatus, useIsOnline } from '../hooks/useConnectivity';

export function ConnectivityBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const needsSignIn = useCredentialStatus() === 'missing';

  if (needsSignIn) {
    return (
      <Banner
        tone="warning"
        message={t('signInAgain')}
        onPress={() => navigation.navigate(ROUTES.PHONE_ENTRY)}
      />
    );
  }
  return isOnline ? null : (
    <Banner tone="warning" icon="cloud-offline-outline" message={t('offlineBanner')} />
  );
}
