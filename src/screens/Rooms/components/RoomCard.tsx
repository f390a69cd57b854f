import { useNavigation } from '@react-navigation/native';
import type { Membership, TimeInterval } from '@soleira/domain';
import { memo } from 'react';
import { View } from 'react-native';

import { AvailabilityBadge } from './AvailabilityBadge';
import { StoredPhoto } from '../../../components/StoredPhoto';
import { Badge, Card, Touchable, Typography } from '../../../components/ui';
import { ROUTES } from '../../../constants/routes';
import { useRoomLabels } from '../../../hooks/rooms/useRoomLabels';
import type { ListedRoom } from '../../../utils/roomFilters';
import { joinCaption } from '../../../utils/text';

const MAX_VISIBLE_RESOURCES = 5;

interface RoomCardProps {
  room: ListedRoom;
  membership: Membership;
  today: TimeInterval;
}

function truncateResources(resources: string[]): string[] {
  const hiddenCount = resources.length - MAX_VISIBLE_RESOURCES;
  if (hiddenCount <= 0) return resources;
  return [...resources.slice(0, MAX_VISIBLE_RESOURCES), `+${hiddenCount}`];
}

export const RoomCard = memo(function RoomCard({ room, membership, today }: RoomCardProps) {
  const navigation = useNavigation();
  const labels = useRoomLabels(room, membership);
  const { spaceId, timezone } = membership;

  return (
    <Touchable
      onPress={() => navigation.navigate(ROUTES.ROOM_DETAIL, { spaceId, roomId: room.id })}>
      <Card>
        <StoredPhoto
          photoUrl={room.photoUrls[0]}
          size="thumbnail"
          className="aspect-[5/2] w-full"
        />
        <View className="gap-2 px-4 pb-4 pt-3.5">
          <View className="gap-0.5">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
              <Typography variant="heading" className="shrink">
                {room.name}
              </Typography>
              {room.availability && (
                <AvailabilityBadge
                  availability={room.availability}
                  today={today}
                  timezone={timezone}
                />
              )}
            </View>
            <Typography variant="caption" color="secondary">
              {joinCaption(...labels)}
            </Typography>
          </View>
          {room.resources.length > 0 && (
            <View className="flex-row flex-wrap gap-1.5">
              {truncateResources(room.resources).map((label, index) => (
                <Badge key={index} label={label} />
              ))}
            </View>
          )}
        </View>
      </Card>
    </Touchable>
  );
});
