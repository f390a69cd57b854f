import { Stack } from './Stack';
import { ROUTES } from '../constants/routes';
import { AgendaScreen } from '../screens/Manager/Agenda/AgendaScreen';
import { BlockRoomScreen } from '../screens/Manager/Agenda/BlockRoomScreen';
import { AnnouncementsScreen } from '../screens/Manager/Announcements/AnnouncementsScreen';
import { ComposeAnnouncementScreen } from '../screens/Manager/Announcements/ComposeAnnouncementScreen';
import { DoorFormScreen } from '../screens/Manager/Doors/DoorFormScreen';
import { DoorsScreen } from '../screens/Manager/Doors/DoorsScreen';
import { ManagerHomeScreen } from '../screens/Manager/Home/ManagerHomeScreen';
import { SpaceRulesScreen } from '../screens/Manager/Home/SpaceRulesScreen';
import { AddLockScreen } from '../screens/Manager/Locks/AddLockScreen';
import { LockSettingsScreen } from '../screens/Manager/Locks/LockSettingsScreen';
import { LocksScreen } from '../screens/Manager/Locks/LocksScreen';
import { LockWifiScreen } from '../screens/Manager/Locks/LockWifiScreen';
import { AccessLogScreen } from '../screens/Manager/Logs/AccessLogScreen';
import { ChangeLogScreen } from '../screens/Manager/Logs/ChangeLogScreen';
import { ExportsScreen } from '../screens/Manager/Logs/ExportsScreen';
import { ImportMembersScreen } from '../screens/Manager/Members/ImportMembersScreen';
import { InviteMemberScreen } from '../screens/Manager/Members/InviteMemberScreen';
import { MemberCreditsScreen } from '../screens/Manager/Members/MemberCreditsScreen';
import { MemberDetailScreen } from '../screens/Manager/Members/MemberDetailScreen';
import { MembersScreen } from '../screens/Manager/Members/MembersScreen';
import { ManagedRoomsScreen } from '../screens/Manager/Rooms/ManagedRoomsScreen';
import { RoomFormScreen } from '../screens/Manager/Rooms/RoomFormScreen';
import { GrantScheduleScreen } from '../screens/Sharing/GrantScheduleScreen';

/** From iOS 26 a swipe anywhere on the screen goes back, which competes with dragging a slider. */
const SLIDER_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export const managerScreens = (
  <>
    <Stack.Screen name={ROUTES.MANAGER_HOME} component={ManagerHomeScreen} />
    <Stack.Screen name={ROUTES.SPACE_RULES} component={SpaceRulesScreen} />
    <Stack.Screen name={ROUTES.MEMBERS} component={MembersScreen} />
    <Stack.Screen name={ROUTES.MEMBER_DETAIL} component={MemberDetailScreen} />
    <Stack.Screen name={ROUTES.MEMBER_CREDITS} component={MemberCreditsScreen} />
    <Stack.Screen name={ROUTES.INVITE_MEMBER} component={InviteMemberScreen} />
    <Stack.Screen name={ROUTES.IMPORT_MEMBERS} component={ImportMembersScreen} />
    <Stack.Screen name={ROUTES.GRANT_SCHEDULE} component={GrantScheduleScreen} />
    <Stack.Screen name={ROUTES.LOCKS} component={LocksScreen} />
    <Stack.Screen
      name={ROUTES.ADD_LOCK}
      component={AddLockScreen}
      options={SLIDER_SCREEN_OPTIONS}
    />
    <Stack.Screen
      name={ROUTES.LOCK_SETTINGS}
      component={LockSettingsScreen}
      options={SLIDER_SCREEN_OPTIONS}
    />
    <Stack.Screen name={ROUTES.LOCK_WIFI} component={LockWifiScreen} />
    <Stack.Screen name={ROUTES.DOORS} component={DoorsScreen} />
    <Stack.Screen name={ROUTES.DOOR_FORM} component={DoorFormScreen} />
    <Stack.Screen name={ROUTES.MANAGED_ROOMS} component={ManagedRoomsScreen} />
    <Stack.Screen name={ROUTES.ROOM_FORM} component={RoomFormScreen} />
    <Stack.Screen name={ROUTES.AGENDA} component={AgendaScreen} />
    <Stack.Screen name={ROUTES.BLOCK_ROOM} component={BlockRoomScreen} />
    <Stack.Screen name={ROUTES.ACCESS_LOG} component={AccessLogScreen} />
    <Stack.Screen name={ROUTES.CHANGE_LOG} component={ChangeLogScreen} />
    <Stack.Screen name={ROUTES.EXPORTS} component={ExportsScreen} />
    <Stack.Screen name={ROUTES.ANNOUNCEMENTS} component={AnnouncementsScreen} />
    <Stack.Screen name={ROUTES.COMPOSE_ANNOUNCEMENT} component={ComposeAnnouncementScreen} />
  </>
);
