import { useNavigation } from '@react-navigation/native';
import type { Door, Grant, Membership, MembershipStatus } from '@soleira/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GrantDoorsSheet } from './GrantDoorsSheet';
import { MemberCard } from './MemberCard';
import { MemberDoorList } from './MemberDoorList';
import { MemberSettingRows } from './MemberSettingRows';
import { RenameSheet } from './RenameSheet';
import { RoleSheet } from './RoleSheet';
import { StatusSheet } from './StatusSheet';
import { Page } from '../../../../components/Page';
import { RevokeGrantSheet } from '../../../../components/RevokeGrantSheet';
import { Banner, Button, IconButton, SectionTitle } from '../../../../components/ui';
import { ROUTES } from '../../../../constants/routes';
import { useIsOnline } from '../../../../hooks/useConnectivity';

type ActiveSheet =
  | { name: 'rename' | 'role' }
  | { name: 'status'; status: MembershipStatus }
  | { name: 'grant'; doors: Door[] }
  | { name: 'revoke'; grant: Grant };

export function MemberDetail({ membership }: { membership: Membership }) {
  const { spaceId, spaceKind, displayName, phone, role, status } = membership;
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [activeSheet, setActiveSheet] = useState<ActiveSheet | null>(null);
  const closeSheet = () => setActiveSheet(null);
  const sheetProps = { membership, onClose: closeSheet };
  const isRemoved = status === 'removed';
  const canInviteAgain = isRemoved && phone !== '';
  const toggledStatus = status === 'active' ? 'suspended' : 'active';

  return (
    <Page
      title={t(`${spaceKind}.role.${role}`)}
      headerAction={
        !isRemoved && (
          <IconButton
            icon="create-outline"
            label={t('name.edit')}
            isDisabled={!isOnline}
            onPress={() => setActiveSheet({ name: 'rename' })}
          />
        )
      }
      footer={
        canInviteAgain && (
          <Button
            label={t('invite.again')}
            isDisabled={!isOnline}
            onPress={() =>
              navigation.navigate(ROUTES.INVITE_MEMBER, { spaceId, displayName, phone })
            }
          />
        )
      }>
      <MemberCard membership={membership} />
      {status === 'suspended' && <Banner tone="warning" message={t('detail.suspended')} />}
      <MemberSettingRows
        membership={membership}
        onEditRole={() => setActiveSheet({ name: 'role' })}
      />
      {!isRemoved && (
        <>
          <SectionTitle title={t('doors.title')} />
          <MemberDoorList
            membership={membership}
            onGrant={(doors) => setActiveSheet({ name: 'grant', doors })}
            onRevoke={(grant) => setActiveSheet({ name: 'revoke', grant })}
          />
          <Button
            variant="secondary"
            className="mt-2"
            label={t(`statusChange.${toggledStatus}.action`)}
            isDisabled={!isOnline}
            onPress={() => setActiveSheet({ name: 'status', status: toggledStatus })}
          />
          <Button
            variant="dangerTint"
            label={t(`${spaceKind}.remove`)}
            isDisabled={!isOnline}
            onPress={() => setActiveSheet({ name: 'status', status: 'removed' })}
          />
        </>
      )}

      {activeSheet?.name === 'rename' && <RenameSheet {...sheetProps} />}
      {activeSheet?.name === 'role' && <RoleSheet {...sheetProps} />}
      {activeSheet?.name === 'status' && (
        <StatusSheet {...sheetProps} status={activeSheet.status} />
      )}
      {activeSheet?.name === 'grant' && (
        <GrantDoorsSheet {...sheetProps} doors={activeSheet.doors} />
      )}
      {activeSheet?.name === 'revoke' && (
        <RevokeGrantSheet grants={[activeSheet.grant]} onClose={closeSheet} />
      )}
    </Page>
  );
}
