import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Page } from '../../../../../components/Page';
import { Card, ProgressBar, Spinner, Typography } from '../../../../../components/ui';

interface ProgressStepProps {
  addedCount: number;
  newCount: number;
}

export function ProgressStep({ addedCount, newCount }: ProgressStepProps) {
  const { t } = useTranslation('memberImport');
  return (
    <Page title={t('progress.title')}>
      <Card className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Typography variant="caption" color="secondary">
              {t('progress.label')}
            </Typography>
            <Typography variant="figure">
              {t('progress.count', { addedCount, newCount })}
            </Typography>
          </View>
          <Spinner />
        </View>
        <ProgressBar label={t('progress.label')} fraction={addedCount / newCount} />
      </Card>
      <Typography color="secondary">{t('progress.message')}</Typography>
    </Page>
  );
}
