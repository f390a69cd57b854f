import { useNavigation } from '@react-navigation/native';
import { applyDueRenewal, formatDuration, type Membership } from '@soleira/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AdjustmentSheet } from './AdjustmentSheet';
import { AllowanceSheet } from './AllowanceSheet';
import { CreditPlanToggle } from './CreditPlanToggle';
import { Page } from '../../../../components/Page';
import { Banner, Button, Card, ItemRow, RowGroup, StatTile } from '../../../../components/ui';
import { ROUTES } from '../../../../constants/routes';
import { useAdjustmentForm } from '../../../../hooks/members/useCreditForms';
import { useMembershipUpdate } from '../../../../hooks/members/useMembershipUpdate';
import { useIsOnline } from '../../../../hooks/useConnectivity';
import { useNow } from '../../../../hooks/useNow';
import { useTimeFormatter } from '../../../../hooks/useTimeFormatter';
import { showToast } from '../../../../utils/showToast';

export function MemberCredits({ membership }: { membership: Membership }) {
  const { spaceId, userId, monthlyAllowanceMinutes } = membership;
  const { creditMinutes, allowanceMinutes, allowanceRenewsAt } = applyDueRenewal(
    membership,
    useNow()
  );
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { formatTime } = useTimeFormatter(membership.timezone);
  const [activeSheet, setActiveSheet] = useState<'allowance' | 'adjustment' | null>(null);
  const closeSheet = () => setActiveSheet(null);
  const planUpdate = useMembershipUpdate(membership);
  const adjustmentForm = useAdjustmentForm(membership, () => {
    closeSheet();
    showToast(t('adjustment.done'));
  });

  return (
    <Page
      title={t('credits.title')}
      subtitle={membership.displayName}
      footer={
        <Button
          label={t('adjustment.title')}
          onPress={() => setActiveSheet('adjustment')}
          isDisabled={!isOnline}
        />
      }>
      <View className="flex-row gap-3">
        <StatTile label={t('credits.balance')} value={formatDuration(creditMinutes)} />
        {allowanceRenewsAt !== null && (
          <StatTile
            label={t('credits.expiring', { date: formatTime(allowanceRenewsAt, 'date') })}
            value={formatDuration(allowanceMinutes)}
          />
        )}
      </View>
      <Card>
        <CreditPlanToggle
          value={membership.usesCredits}
          onChange={(usesCredits) => planUpdate.run({ usesCredits })}
          isDisabled={!isOnline || planUpdate.isPending}
        />
      </Card>
      <Banner tone="danger" message={planUpdate.errorMessage} />
      <RowGroup>
        <ItemRow
          icon="repeat-outline"
          title={t('allowance.title')}
          subtitle={
            monthlyAllowanceMinutes > 0
              ? t('allowance.amount', { duration: formatDuration(monthlyAllowanceMinutes) })
              : t('allowance.none')
          }
          onPress={() => setActiveSheet('allowance')}
          isDisabled={!isOnline}
        />
        <ItemRow
          icon="receipt-outline"
          title={t('credits.statement')}
          subtitle={t('credits.statementHint')}
          onPress={() => navigation.navigate(ROUTES.CREDIT_STATEMENT, { spaceId, userId })}
        />
      </RowGroup>

      {activeSheet === 'allowance' && (
        <AllowanceSheet membership={membership} onClose={closeSheet} />
      )}
      {activeSheet === 'adjustment' && <AdjustmentSheet {...adjustmentForm} onClose={closeSheet} />}
    </Page>
  );
}
