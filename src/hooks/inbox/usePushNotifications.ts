import { useNavigation } from '@react-navigation/native';
import { notificationLinkSchema } from '@soleira/domain';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationOpener } from './useNotificationOpener';
import { ROUTES } from '../../constants/routes';
import { useAccount } from '../../context/AccountContext';
import { useRuntime } from '../../context/RuntimeContext';
import { syncPushToken } from '../../services/pushService';
import { logError } from '../../utils/logError';
import { useIsOnline } from '../useConnectivity';

/** Registers this phone for push, and opens the subject of each tapped notification. */
export function usePushNotifications(): void {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { deviceId } = useAccount();
  const isOnline = useIsOnline();
  const openNotification = useNotificationOpener();
  const channelName = t('pushChannel');

  useEffect(() => {
    if (isOnline) syncPushToken(runtime, deviceId, channelName).catch(logError);
  }, [runtime, deviceId, channelName, isOnline]);

  const openMessage = useEffectEvent((data: unknown) => {
    const isLink = notificationLinkSchema.isValidSync(data, { strict: true });
    // An invitation is answered in the Inbox, which also lists a topic that this version lacks.
    if (isLink && data.topic !== 'invitation_received') openNotification(data);
    else navigation.navigate(ROUTES.TABS, { screen: ROUTES.INBOX }, { pop: true });
  });

  useEffect(() => runtime.gateways.push.onMessage((data) => openMessage(data)), [runtime]);
}
