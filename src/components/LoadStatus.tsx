import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Spinner, StatusMessage } from './ui';
import { useIsOnline } from '../hooks/useConnectivity';
import { useErrorMessage } from '../hooks/useErrorMessage';
import type { LoadState } from '../hooks/useLiveData';

/** Shown in place of data that is missing: failed, offline or still loading. */
export function LoadStatus({ state }: { state: LoadState }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();

  if (!isOnline) {
    return (
      <StatusMessage
        icon="cloud-offline-outline"
        title={t('notSaved.title')}
        message={t('notSaved.message')}
      />
    );
  }
  if (state.error) {
    return (
      <StatusMessage
        icon="alert-circle-outline"
        tone="danger"
        title={t('loadFailed')}
        message={getErrorMessage(state.error)}
        action={{ label: t('retry'), onPress: state.retry }}
      />
    );
  }
  return (
    <View className="py-16">
      <Spinner size="large" />
    </View>
  );
}
