import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ROUTES } from '../constants/routes';

export type TabParams = {
  [ROUTES.KEYS]: undefined;
  [ROUTES.ROOMS]: undefined;
  [ROUTES.BOOKINGS]: { list: 'upcoming' | 'past' } | undefined;
  [ROUTES.INBOX]: undefined;
  [ROUTES.SETTINGS]: undefined;
};

export type StackParams = {
  [ROUTES.PHONE_ENTRY]: undefined;
  [ROUTES.CODE_ENTRY]: { phone: string; resendAt: number };
  [ROUTES.NAME_ENTRY]: undefined;
  [ROUTES.NO_ACCESS]: undefined;
  [ROUTES.DELETE_ACCOUNT]: undefined;

  [ROUTES.TABS]: NavigatorScreenParams<TabParams>;
  [ROUTES.KEY_DETAIL]: { grantId: string };
  [ROUTES.SHARE_KEY]: { spaceId: string; doorId: string };
  [ROUTES.DOOR_ACCESS]: { spaceId: string; doorId: string };
  [ROUTES.MEETING_GUESTS]: { bookingId: string };
  [ROUTES.ROOM_DETAIL]: { spaceId: string; roomId: string };
  [ROUTES.REPEAT_BOOKING]: { spaceId: string; roomId: string; startsAt: number; endsAt: number };
  [ROUTES.BOOKING_DETAIL]: { bookingId: string };
  [ROUTES.CREDIT_STATEMENT]: { spaceId: string; userId: string };
  [ROUTES.NOTIFICATION_DETAIL]: { notificationId: string };
  [ROUTES.EDIT_PROFILE]: undefined;
  [ROUTES.PERMISSIONS]: undefined;
  [ROUTES.SIGNED_IN_DEVICES]: undefined;

  [ROUTES.MANAGER_HOME]: undefined;
  [ROUTES.SPACE_RULES]: { spaceId: string };
  [ROUTES.MEMBERS]: { spaceId: string };
  [ROUTES.MEMBER_DETAIL]: { spaceId: string; userId: string };
  [ROUTES.MEMBER_CREDITS]: { spaceId: string; userId: string };
  [ROUTES.INVITE_MEMBER]: { spaceId: string; displayName?: string; phone?: string };
  [ROUTES.IMPORT_MEMBERS]: { spaceId: string };
  [ROUTES.GRANT_SCHEDULE]: { grantId: string };
  [ROUTES.LOCKS]: { spaceId: string };
  [ROUTES.ADD_LOCK]: { spaceId: string; doorId?: string; lockId?: string };
  [ROUTES.LOCK_SETTINGS]: { spaceId: string; lockId: string };
  [ROUTES.LOCK_WIFI]: { spaceId: string; lockId: string };
  [ROUTES.DOORS]: { spaceId: string };
  [ROUTES.DOOR_FORM]: { spaceId: string; doorId?: string };
  [ROUTES.MANAGED_ROOMS]: { spaceId: string };
  [ROUTES.ROOM_FORM]: { spaceId: string; roomId?: string };
  [ROUTES.AGENDA]: { spaceId: string };
  [ROUTES.BLOCK_ROOM]: { spaceId: string; roomId?: string; dayStartsAt: number };
  [ROUTES.ACCESS_LOG]: { spaceId: string; doorId?: string; userId?: string };
  [ROUTES.CHANGE_LOG]: { spaceId: string };
  [ROUTES.EXPORTS]: { spaceId: string };
  [ROUTES.ANNOUNCEMENTS]: { spaceId: string };
  [ROUTES.COMPOSE_ANNOUNCEMENT]: { spaceId: string };
};

export type ScreenProps<Route extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Route
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
