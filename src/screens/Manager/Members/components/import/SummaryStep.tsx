import { useNavigation } from '@react-navigation/native';
import { countImportRows } from '@soleira/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ImportRowList } from './ImportRowList';
import {
  Button,
  Card,
  IconTile,
  SectionTitle,
  StatTile,
  Typography,
  useAnnouncement,
} from '../../../../../components/ui';
import type { ImportPreview } from '../../../../../hooks/members/useImportPreview';

interface SummaryStepProps {
  preview: ImportPreview;
  addedCount: number;
}

export function SummaryStep({ preview: { file, rows }, addedCount }: SummaryStepProps) {
  const { t } = useTranslation(['memberImport', 'common']);
  const navigation = useNavigation();
  const skippedRows = useMemo(() => rows.filter(({ reason }) => reason), [rows]);
  const heading =
    addedCount > 0 ? t('summary.heading', { count: addedCount }) : t('preview.nobodyNew');
  useAnnouncement(heading);

  return (
    <ImportRowList
      title={t('summary.title')}
      subtitle={file.fileName}
      rows={skippedRows}
      listHeader={
        <>
          <Card className="items-center gap-2 p-5">
            <IconTile icon="checkmark" tone="success" isLarge />
            <Typography role="heading" variant="subtitle" className="pt-1 text-center">
              {heading}
            </Typography>
            <Typography color="secondary" className="text-center">
              {t('summary.message')}
            </Typography>
          </Card>
          <View className="flex-row gap-3">
            <StatTile
              label={t('summary.existing')}
              value={String(countImportRows(rows, 'existing'))}
            />
            <StatTile
              label={t('summary.invalid')}
              value={String(countImportRows(rows, 'invalid'))}
            />
          </View>
          {skippedRows.length > 0 && <SectionTitle title={t('summary.skipped')} />}
        </>
      }
      footer={<Button label={t('common:done')} onPress={navigation.goBack} />}
    />
  );
}
