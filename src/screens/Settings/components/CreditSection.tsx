import { useNavigation } from '@react-navigation/native';
import { formatDuration, getBalanceMinutes } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { Badge, Icon, ItemRow, RowGroup, SectionTitle } from '../../../components/ui';
import { ROUTES } from '../../../constants/routes';
import { useNow } from '../../../hooks/useNow';
import { useCoworkingMemberships } from '../../../hooks/useOwnAccess';

/** The balance in each space where the user's plan uses credits. */
export function CreditSection() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const now = useNow();
  const memberships = useCoworkingMemberships().filter(({ usesCredits }) => usesCredits);
  if (memberships.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('sections.credits')} />
      <RowGroup>
        {memberships.map((membership) => (
          <ItemRow
            key={membership.id}
            icon="time-outline"
            title={membership.spaceName}
            subtitle={t('creditStatement')}
            trailing={
              <>
                <Badge tone="brand" label={formatDuration(getBalanceMinutes(membership, now))} />
                <Icon name="chevron-forward" size={18} color="secondary" />
              </>
            }
            onPress={() =>
              navigation.navigate(ROUTES.CREDIT_STATEMENT, {
                spaceId: membership.spaceId,
                userId: membership.userId,
              })
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
