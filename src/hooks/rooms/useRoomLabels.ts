import type { Membership, Room } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

/** `8 people` and, for a member who pays in credits, `1 credit/h`. */
export function useRoomLabels(room: Room, { usesCredits }: Membership): string[] {
  const { t } = useTranslation('rooms');
  const capacity = t('capacity', { count: room.capacity });
  return usesCredits ? [capacity, t('rate', { count: room.creditsPerHour })] : [capacity];
}
