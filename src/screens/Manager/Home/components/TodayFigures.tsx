import type { SpaceKind, SpaceSummary } from '@soleira/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, StatTile } from '../../../../components/ui';
import type { LiveData } from '../../../../hooks/useLiveData';
import { useNow } from '../../../../hooks/useNow';

interface TodayFiguresProps {
  summary: LiveData<SpaceSummary>;
  spaceKind: SpaceKind;
}

function formatFigure(count: number | undefined): string {
  return String(count ?? '–');
}

export function TodayFigures({ summary: { data, error, retry }, spaceKind }: TodayFiguresProps) {
  const { t } = useTranslation('manager');
  const now = useNow();
  // A cached summary may be of an earlier day.
  const today = data && now < data.dayEndsAt ? data : undefined;

  return (
    <>
      <View className="flex-row gap-3">
        <StatTile label={t('figures.openings')} value={formatFigure(today?.openingCount)} />
        {spaceKind === 'coworking' ? (
          <StatTile label={t('figures.bookings')} value={formatFigure(today?.bookingCount)} />
        ) : (
          <StatTile label={t('figures.shares')} value={formatFigure(data?.activeShareCount)} />
        )}
      </View>
      {error ? <Banner tone="danger" message={t('figures.failed')} onPress={retry} /> : null}
    </>
  );
}
