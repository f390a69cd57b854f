import { formatDuration, type Membership } from '@soleira/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, ProgressBar, Typography } from '../../../components/ui';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';

function AmountRow({ label, amount }: { label: string; amount: string }) {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3">
      <Typography>{label}</Typography>
      <Typography variant="bodyBold">{amount}</Typography>
    </View>
  );
}

export function BalanceCard({ membership }: { membership: Membership }) {
  const { t } = useTranslation('credits');
  const { formatTime } = useTimeFormatter(membership.timezone);
  const { creditMinutes, allowanceMinutes, monthlyAllowanceMinutes, allowanceRenewsAt } =
    membership;
  // A refund by a manager can raise the remainder above the monthly amount.
  const totalMinutes = Math.max(monthlyAllowanceMinutes, allowanceMinutes);
  const permanentMinutes = creditMinutes - allowanceMinutes;

  return (
    <Card className="gap-4 p-4">
      <View accessible>
        <Typography variant="caption" color="secondary">
          {t('balance')}
        </Typography>
        <Typography variant="title">{formatDuration(creditMinutes)}</Typography>
      </View>
      {allowanceRenewsAt !== null && (
        <>
          <View className="gap-2">
            <AmountRow
              label={t('allowance.title')}
              amount={t('allowance.remaining', {
                remaining: formatDuration(allowanceMinutes),
                total: formatDuration(totalMinutes),
              })}
            />
            <ProgressBar label={t('allowance.title')} fraction={allowanceMinutes / totalMinutes} />
            <Typography variant="caption" color="secondary">
              {t(monthlyAllowanceMinutes > 0 ? 'allowance.renews' : 'allowance.expires', {
                date: formatTime(allowanceRenewsAt, 'date'),
              })}
            </Typography>
          </View>
          {permanentMinutes > 0 && (
            <AmountRow label={t('allowance.permanent')} amount={formatDuration(permanentMinutes)} />
          )}
        </>
      )}
    </Card>
  );
}
