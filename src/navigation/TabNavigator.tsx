import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { FloatingTabBar } from './FloatingTabBar';
import type { TabParams } from './types';
import { Icon } from '../components/ui';
import { ROUTES } from '../constants/routes';
import { useBookingReminders } from '../hooks/bookings/useBookingReminders';
import { useInboxBadgeCount } from '../hooks/inbox/useInboxBadgeCount';
import { usePushNotifications } from '../hooks/inbox/usePushNotifications';
import { useCoworkingMemberships } from '../hooks/useOwnAccess';
import { BookingsScreen } from '../screens/Bookings/BookingsScreen';
import { InboxScreen } from '../screens/Inbox/InboxScreen';
import { KeysScreen } from '../screens/Keys/KeysScreen';
import { RoomsScreen } from '../screens/Rooms/RoomsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';

const MAX_BADGE_COUNT = 9;

const Tab = createBottomTabNavigator<TabParams>();

function buildTabOptions(
  title: string,
  icon: 'key' | 'business' | 'calendar' | 'mail' | 'settings'
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={size}
        color={focused ? 'navy' : 'secondary'}
      />
    ),
  };
}

export function TabNavigator() {
  const { t } = useTranslation();
  const hasRooms = useCoworkingMemberships().length > 0;
  const badgeCount = useInboxBadgeCount();
  usePushNotifications();
  useBookingReminders();

  const badge = badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(badgeCount);
  const badgeOptions = badgeCount > 0 && {
    tabBarBadge: badge,
    tabBarAccessibilityLabel: t('tabs.inboxUnread', { badge }),
  };

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}>
      <Tab.Screen
        name={ROUTES.KEYS}
        component={KeysScreen}
        options={buildTabOptions(t('tabs.keys'), 'key')}
      />
      {hasRooms && (
        <>
          <Tab.Screen
            name={ROUTES.ROOMS}
            component={RoomsScreen}
            options={buildTabOptions(t('tabs.rooms'), 'business')}
          />
          <Tab.Screen
            name={ROUTES.BOOKINGS}
            component={BookingsScreen}
            options={buildTabOptions(t('tabs.bookings'), 'calendar')}
          />
        </>
      )}
      <Tab.Screen
        name={ROUTES.INBOX}
        component={InboxScreen}
        options={{ ...buildTabOptions(t('tabs.inbox'), 'mail'), ...badgeOptions }}
      />
      <Tab.Screen
        name={ROUTES.SETTINGS}
        component={SettingsScreen}
        options={buildTabOptions(t('tabs.settings'), 'settings')}
      />
    </Tab.Navigator>
  );
}
