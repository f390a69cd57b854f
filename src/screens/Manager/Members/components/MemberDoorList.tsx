import { useNavigation } from '@react-navigation/native';
import type { Door, Grant, Membership } from '@soleira/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LoadStatus } from '../../../../components/LoadStatus';
import { Banner, IconButton, ItemRow, RowGroup } from '../../../../components/ui';
import { ROUTES } from '../../../../constants/routes';
import { useMemberDoors } from '../../../../hooks/members/useMemberDoors';
import { useIsOnline } from '../../../../hooks/useConnectivity';
import { useGrantLabels } from '../../../../hooks/useGrantLabels';

interface MemberDoorListProps {
  membership: Membership;
  onGrant: (grantableDoors: Door[]) => void;
  onRevoke: (grant: Grant) => void;
}

export function MemberDoorList({ membership, onGrant, onRevoke }: MemberDoorListProps) {
  const { t } = useTranslation('members');
  const isOnline = useIsOnline();
  const memberDoors = useMemberDoors(membership);
  if (!memberDoors.data) return <LoadStatus state={memberDoors} />;

  const { grants, grantableDoors } = memberDoors.data;
  if (grants.length === 0 && grantableDoors.length === 0) {
    return <Banner tone="navy" message={t('doors.noneInSpace')} />;
  }
  return (
    <RowGroup>
      {grants.map((grant) => (
        <DoorGrantRow key={grant.id} grant={grant} onRevoke={() => onRevoke(grant)} />
      ))}
      {grantableDoors.length > 0 && (
        <ItemRow
          icon="add"
          iconTone="brand"
          title={t('doors.add')}
          subtitle={grants.length === 0 ? t('doors.noneGranted') : undefined}
          isDisabled={!isOnline}
          onPress={() => onGrant(grantableDoors)}
        />
      )}
    </RowGroup>
  );
}

function DoorGrantRow({ grant, onRevoke }: { grant: Grant; onRevoke: () => void }) {
  const { id: grantId, doorName } = grant;
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { validity } = useGrantLabels(grant);

  return (
    <ItemRow
      title={doorName}
      subtitle={grant.schedule ? validity : t('doors.anyTime')}
      trailing={
        <View className="flex-row gap-2">
          <IconButton
            icon="time-outline"
            label={t('doors.schedule', { doorName })}
            onPress={() => navigation.navigate(ROUTES.GRANT_SCHEDULE, { grantId })}
          />
          <IconButton
            icon="trash-outline"
            label={t('doors.revoke', { doorName })}
            isDisabled={!isOnline}
            onPress={onRevoke}
          />
        </View>
      }
    />
  );
}
