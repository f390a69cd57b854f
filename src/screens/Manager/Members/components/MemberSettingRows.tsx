import { useNavigation } from '@react-navigation/native';
import { formatDuration, getBalanceMinutes, type Membership } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { ItemRow, RowGroup } from '../../../../components/ui';
import { ROUTES } from '../../../../constants/routes';
import { useIsOnline } from '../../../../hooks/useConnectivity';
import { useNow } from '../../../../hooks/useNow';

interface MemberSettingRowsProps {
  membership: Membership;
  onEditRole: () => void;
}

/** A removed member keeps only the rows that show history. */
export function MemberSettingRows({ membership, onEditRole }: MemberSettingRowsProps) {
  const { spaceId, userId, spaceKind, role, usesCredits } = membership;
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const duration = formatDuration(getBalanceMinutes(membership, useNow()));
  const isRemoved = membership.status === 'removed';
  const creditsRoute = isRemoved ? ROUTES.CREDIT_STATEMENT : ROUTES.MEMBER_CREDITS;

  return (
    <RowGroup>
      {!isRemoved && (
        <ItemRow
          icon="shield-checkmark-outline"
          title={t('role.title')}
          subtitle={t(`${spaceKind}.role.${role}`)}
          isDisabled={!isOnline}
          onPress={onEditRole}
        />
      )}
      {spaceKind === 'coworking' && (
        <ItemRow
          icon="wallet-outline"
          title={t('credits.title')}
          subtitle={usesCredits ? t('credits.available', { duration }) : t('credits.notCharged')}
          onPress={() => navigation.navigate(creditsRoute, { spaceId, userId })}
        />
      )}
      <ItemRow
        icon="list-outline"
        title={t('detail.accessLog')}
        subtitle={t('detail.accessLogHint')}
        onPress={() => navigation.navigate(ROUTES.ACCESS_LOG, { spaceId, userId })}
      />
    </RowGroup>
  );
}
