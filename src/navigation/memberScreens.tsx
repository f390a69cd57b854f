import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';
import { ROUTES } from '../constants/routes';
import { BookingDetailScreen } from '../screens/Bookings/BookingDetailScreen';
import { CreditStatementScreen } from '../screens/Bookings/CreditStatementScreen';
import { NotificationDetailScreen } from '../screens/Inbox/NotificationDetailScreen';
import { KeyDetailScreen } from '../screens/Keys/KeyDetailScreen';
import { RepeatBookingScreen } from '../screens/Rooms/RepeatBookingScreen';
import { RoomDetailScreen } from '../screens/Rooms/RoomDetailScreen';
import { EditProfileScreen } from '../screens/Settings/EditProfileScreen';
import { PermissionsScreen } from '../screens/Settings/PermissionsScreen';
import { SignedInDevicesScreen } from '../screens/Settings/SignedInDevicesScreen';
import { DoorAccessScreen } from '../screens/Sharing/DoorAccessScreen';
import { MeetingGuestsScreen } from '../screens/Sharing/MeetingGuestsScreen';
import { ShareKeyScreen } from '../screens/Sharing/ShareKeyScreen';

export const memberScreens = (
  <>
    <Stack.Screen name={ROUTES.TABS} component={TabNavigator} />
    <Stack.Screen name={ROUTES.KEY_DETAIL} component={KeyDetailScreen} />
    <Stack.Screen name={ROUTES.SHARE_KEY} component={ShareKeyScreen} />
    <Stack.Screen name={ROUTES.DOOR_ACCESS} component={DoorAccessScreen} />
    <Stack.Screen name={ROUTES.MEETING_GUESTS} component={MeetingGuestsScreen} />
    <Stack.Screen name={ROUTES.ROOM_DETAIL} component={RoomDetailScreen} />
    <Stack.Screen name={ROUTES.REPEAT_BOOKING} component={RepeatBookingScreen} />
    <Stack.Screen name={ROUTES.BOOKING_DETAIL} component={BookingDetailScreen} />
    <Stack.Screen name={ROUTES.CREDIT_STATEMENT} component={CreditStatementScreen} />
    <Stack.Screen name={ROUTES.NOTIFICATION_DETAIL} component={NotificationDetailScreen} />
    <Stack.Screen name={ROUTES.EDIT_PROFILE} component={EditProfileScreen} />
    <Stack.Screen name={ROUTES.PERMISSIONS} component={PermissionsScreen} />
    <Stack.Screen name={ROUTES.SIGNED_IN_DEVICES} component={SignedInDevicesScreen} />
  </>
);
