import { useTranslation } from 'react-i18next';

import { DoorForm } from './components/DoorForm';
import { LoadStatus } from '../../../components/LoadStatus';
import { Page } from '../../../components/Page';
import { StatusMessage } from '../../../components/ui';
import { useDoors } from '../../../hooks/useSpaceData';
import type { ScreenProps } from '../../../navigation/types';

export function DoorFormScreen({ route }: ScreenProps<'DoorForm'>) {
  const { spaceId, doorId } = route.params;
  const { t } = useTranslation('doors');
  const doors = useDoors(spaceId);
  const door = doors.data?.find(({ id }) => id === doorId);

  if (door || doorId === undefined) return <DoorForm spaceId={spaceId} door={door} />;
  return (
    <Page title={t('title')}>
      {doors.data ? (
        <StatusMessage
          icon="archive-outline"
          title={t('archive.done')}
          message={t('archive.history')}
        />
      ) : (
        <LoadStatus state={doors} />
      )}
    </Page>
  );
}
