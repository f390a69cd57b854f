import { useNavigation } from '@react-navigation/native';
import { getEffectiveStatus, type NotificationLink } from '@soleira/domain';

import { ROUTES } from '../../constants/routes';
import { useRuntime } from '../../context/RuntimeContext';
import { markNotificationRead } from '../../services/inboxService';
import { logError } from '../../utils/logError';
import { useManagerMemberships, useOwnGrants } from '../useOwnAccess';

/** Returns a function that marks a notification read and opens its subject, or else its text. */
export function useNotificationOpener(): (link: NotificationLink) => void {
  const navigation = useNavigation();
  const { clock, firestore } = useRuntime();
  const grants = useOwnGrants().data;
  const managedSpaceIds = useManagerMemberships().map(({ spaceId }) => spaceId);

  /** A push can arrive before its grant, so an unknown grant counts as a key. */
  function isKey(grantId: string): boolean {
    const grant = grants?.find(({ id }) => id === grantId);
    return !grant || getEffectiveStatus(grant, clock.getTime()) === 'active';
  }

  /** Returns false if the subject has no screen that this user can open. */
  function openSubject({ topic, spaceId, refId }: NotificationLink): boolean {
    switch (topic) {
      case 'booking_confirmed':
      case 'booking_changed':
      case 'booking_cancelled':
        navigation.navigate(ROUTES.BOOKING_DETAIL, { bookingId: refId });
        return true;
      case 'invitation_received':
      case 'key_granted':
      case 'key_changed':
        if (!isKey(refId)) return false;
        navigation.navigate(ROUTES.KEY_DETAIL, { grantId: refId });
        return true;
      case 'invitation_accepted':
      case 'invitation_declined':
      case 'guest_arrived':
        navigation.navigate(ROUTES.DOOR_ACCESS, { spaceId, doorId: refId });
        return true;
      case 'lock_offline':
      case 'lock_jammed':
        if (!managedSpaceIds.includes(spaceId)) return false;
        navigation.navigate(ROUTES.LOCK_SETTINGS, { spaceId, lockId: refId });
        return true;
      case 'key_revoked':
      case 'announcement':
        return false;
    }
  }

  return (link) => {
    const { notificationId } = link;
    const isSubjectOpen = openSubject(link);
    if (!notificationId) return;

    if (!isSubjectOpen) navigation.navigate(ROUTES.NOTIFICATION_DETAIL, { notificationId });
    markNotificationRead(firestore, notificationId).catch(logError);
  };
}
