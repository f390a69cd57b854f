import { formatDuration } from '@soleira/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, StatTile, Typography } from './ui';
import { useErrorMessage } from '../hooks/useErrorMessage';
import type { CreditQuote } from '../utils/creditQuote';

/** The cost beside the balance. Renders nothing for a member whose plan has no credits. */
export function CreditQuoteSummary({ quote }: { quote: CreditQuote }) {
  const { t } = useTranslation('credits');
  if (!quote.usesCredits) return null;

  return (
    <View className="flex-row gap-3">
      <StatTile label={t('cost')} value={formatDuration(quote.chargeMinutes)} />
      <StatTile label={t('yourBalance')} value={formatDuration(quote.balanceMinutes)} />
    </View>
  );
}

/** Renders nothing when the balance covers the cost. */
export function CreditShortfall({ quote }: { quote: CreditQuote }) {
  const { t } = useTranslation('credits');
  const getErrorMessage = useErrorMessage();
  if (!quote.violation) return null;

  return (
    <>
      <Banner tone="danger" message={getErrorMessage(quote.violation)} />
      <Typography variant="caption" color="secondary">
        {t('shortfall', { duration: formatDuration(quote.chargeMinutes - quote.balanceMinutes) })}
      </Typography>
    </>
  );
}
