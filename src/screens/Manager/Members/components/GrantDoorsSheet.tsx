import type { Door, Membership } from '@soleira/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DoorChecklist } from './DoorChecklist';
import { SubmitButton } from '../../../../components/SubmitButton';
import { BottomSheet } from '../../../../components/ui';
import { useDoorGranting } from '../../../../hooks/members/useMemberDoors';

interface GrantDoorsSheetProps {
  membership: Membership;
  doors: Door[];
  onClose: () => void;
}

export function GrantDoorsSheet({ membership, doors, onClose }: GrantDoorsSheetProps) {
  const { t } = useTranslation('members');
  const [doorIds, setDoorIds] = useState<string[]>([]);
  const granting = useDoorGranting(membership, onClose);

  return (
    <BottomSheet
      title={t('doors.add')}
      onClose={onClose}
      isPending={granting.isPending}
      footer={
        <SubmitButton
          label={t('doors.grant')}
          submission={{ ...granting, run: () => granting.run(doorIds) }}
          isDisabled={doorIds.length === 0}
        />
      }>
      <View className="-mx-4">
        <DoorChecklist doors={doors} doorIds={doorIds} onChange={setDoorIds} />
      </View>
    </BottomSheet>
  );
}
