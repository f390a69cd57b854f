import { useNavigation } from '@react-navigation/native';
import { formatDuration, getBalanceMinutes, type Membership } from '@soleira/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable, Typography } from '../../../components/ui';
import { ROUTES } from '../../../constants/routes';
import { useNow } from '../../../hooks/useNow';

/** Shows the balance and opens the statement. */
export function BalanceButton({ membership }: { membership: Membership }) {
  const { t } = useTranslation('credits');
  const navigation = useNavigation();
  const balanceMinutes = getBalanceMinutes(membership, useNow());
  const { spaceId, userId } = membership;

  return (
    <Touchable
      accessibilityHint={t('title')}
      onPress={() => navigation.navigate(ROUTES.CREDIT_STATEMENT, { spaceId, userId })}
      className="min-h-touch shrink justify-center">
      <View className="rounded-field bg-brand-tint px-3 py-2">
        <Typography variant="label" color="brand" className="text-center">
          {t('balanceBadge', { duration: formatDuration(balanceMinutes) })}
        </Typography>
      </View>
    </Touchable>
  );
}
