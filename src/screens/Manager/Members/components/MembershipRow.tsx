import { useNavigation } from '@react-navigation/native';
import { formatPhone, type Membership } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { MembershipStatusBadge } from './MembershipStatusBadge';
import { Avatar, Badge, Card, ItemRow } from '../../../../components/ui';
import { ROUTES } from '../../../../constants/routes';

export function MembershipRow({ membership }: { membership: Membership }) {
  const { spaceId, userId, displayName, phone, role, status, spaceKind } = membership;
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const roleBadge =
    role === 'manager' ? <Badge tone="navy" label={t(`${spaceKind}.role.manager`)} /> : null;

  return (
    <Card>
      <ItemRow
        leading={<Avatar name={displayName} />}
        title={displayName || t('deletedAccount')}
        subtitle={formatPhone(phone)}
        trailing={status === 'active' ? roleBadge : <MembershipStatusBadge status={status} />}
        onPress={() => navigation.navigate(ROUTES.MEMBER_DETAIL, { spaceId, userId })}
      />
    </Card>
  );
}
