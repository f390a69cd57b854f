import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../constants/routes';
import { showToast } from '../../utils/showToast';

/** Returns a function that confirms new bookings and replaces the booking flow with My Bookings. */
export function useBookingSuccess(): (bookingCount: number) => void {
  const { t } = useTranslation('rooms');
  const navigation = useNavigation();

  return (bookingCount) => {
    showToast(t('confirm.booked', { count: bookingCount }));
    // The user may have left the screen while the request was pending.
    if (!navigation.isFocused()) return;
    navigation.dispatch(
      StackActions.popTo(ROUTES.TABS, { screen: ROUTES.BOOKINGS, params: { list: 'upcoming' } })
    );
  };
}
