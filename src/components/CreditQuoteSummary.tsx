import { formatDuration } from '@soleira/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, StatTile, Typography } from './ui';
import { useErrorMessage } from '../hooks/useErrorMessage';
import type { CreditQuote } from '../utils/creditQuote';

/** The cost beside the balance. Renders nothing for a member whose plan has no credits. */
export function CreditQuoteSummary({ quote }: { quote: CreditQuote }) {
  const { t } = useTranslation('credits');
  const getErrorMessage = useErrorMessage();
  const { usesCredits, chargeMinutes, balanceMinutes, violation } = quote;
  if (!usesCredits) return null;

  return (
    <>
      <View className="flex-row gap-3">
        <StatTile label={t('cost')} value={formatDuration(chargeMinutes)} />
        <StatTile label={t('yourBalance')} value={formatDuration(balanceMinutes)} />
      </View>
      {violation && (
        <>
          <Banner tone="danger" message={getErrorMessage(violation)} />
          <Typography variant="caption" color="secondary">
            {t('shortfall', { duration: formatDuration(chargeMinutes - balanceMinutes) })}
          </Typography>
        </>
      )}
    </>
  );
}
