import { useNavigation } from '@react-navigation/native';
import type { Room } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../../components/ui';
import { ROUTES } from '../../../../constants/routes';
import { useDoors } from '../../../../hooks/useSpaceData';

export function MissingDoorBanner({ room: { id, spaceId } }: { room: Room }) {
  const { t } = useTranslation('managedRooms');
  const navigation = useNavigation();
  const doors = useDoors(spaceId).data;

  if (!doors || doors.some(({ roomId }) => roomId === id)) return null;
  return (
    <Banner
      tone="navy"
      message={t('noDoor.message')}
      onPress={() => navigation.navigate(ROUTES.DOORS, { spaceId })}
    />
  );
}
