import type { Membership } from '@soleira/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RolePicker } from './RolePicker';
import { SubmitButton } from '../../../../components/SubmitButton';
import { Banner, BottomSheet } from '../../../../components/ui';
import { useAccount } from '../../../../context/AccountContext';
import { useMembershipUpdate } from '../../../../hooks/members/useMembershipUpdate';

interface RoleSheetProps {
  membership: Membership;
  onClose: () => void;
}

export function RoleSheet({ membership, onClose }: RoleSheetProps) {
  const { t } = useTranslation(['members', 'common']);
  const isOwnMembership = useAccount().userId === membership.userId;
  const [role, setRole] = useState(membership.role);
  const update = useMembershipUpdate(membership, onClose);

  return (
    <BottomSheet
      title={t('role.title')}
      onClose={onClose}
      isPending={update.isPending}
      footer={
        <SubmitButton
          label={t('common:save')}
          submission={{ ...update, run: () => update.run({ role }) }}
          isDisabled={role === membership.role}
        />
      }>
      <View className="-mx-4">
        <RolePicker spaceKind={membership.spaceKind} value={role} onChange={setRole} />
      </View>
      {isOwnMembership && role === 'member' && (
        <Banner tone="warning" message={t('detail.ownAccessWarning')} />
      )}
    </BottomSheet>
  );
}
