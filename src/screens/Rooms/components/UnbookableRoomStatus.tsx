import { useTranslation } from 'react-i18next';

import { LoadStatus } from '../../../components/LoadStatus';
import { StatusMessage } from '../../../components/ui';
import type { UnbookableRoomState } from '../../../hooks/rooms/useRoomWithRules';

export function UnbookableRoomStatus({ state }: { state: UnbookableRoomState }) {
  const { t } = useTranslation(['rooms', 'errors']);

  switch (state.status) {
    case 'loading':
      return <LoadStatus state={state.loadState} />;
    case 'suspended':
      return (
        <StatusMessage
          icon="pause-circle-outline"
          tone="warning"
          title={t('suspended.title')}
          message={t('suspended.message')}
        />
      );
    case 'unavailable':
      return (
        <StatusMessage
          icon="business-outline"
          title={t('unavailable')}
          message={t('errors:room_archived')}
        />
      );
  }
}
