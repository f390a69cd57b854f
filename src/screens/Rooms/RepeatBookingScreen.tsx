import { useTranslation } from 'react-i18next';

import { UnbookableRoomStatus } from './components/UnbookableRoomStatus';
import { WeeklyPreviewPage } from './components/WeeklyPreviewPage';
import { Page } from '../../components/Page';
import { useRoomWithRules } from '../../hooks/rooms/useRoomWithRules';
import type { ScreenProps } from '../../navigation/types';

export function RepeatBookingScreen({ route }: ScreenProps<'RepeatBooking'>) {
  const { t } = useTranslation('rooms');
  const { spaceId, roomId, ...firstInterval } = route.params;
  const state = useRoomWithRules(spaceId, roomId);

  if (state.status === 'ready') {
    return <WeeklyPreviewPage roomWithRules={state} firstInterval={firstInterval} />;
  }
  return (
    <Page title={t('repeat.title')}>
      <UnbookableRoomStatus state={state} />
    </Page>
  );
}
