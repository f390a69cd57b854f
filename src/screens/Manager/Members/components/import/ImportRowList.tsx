import { useNavigation } from '@react-navigation/native';
import { formatPhone, type ImportRow } from '@soleira/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectivityBanner } from '../../../../../components/ConnectivityBanner';
import {
  Badge,
  Card,
  ItemRow,
  ListLayout,
  Typography,
  type ListLayoutProps,
} from '../../../../../components/ui';
import { joinCaption } from '../../../../../utils/text';

const TONES_BY_STATUS = { new: 'success', existing: 'neutral', invalid: 'danger' } as const;

interface ImportRowListProps extends Pick<
  ListLayoutProps<ImportRow>,
  'title' | 'subtitle' | 'listHeader' | 'footer'
> {
  rows: ImportRow[];
}

export function ImportRowList({ rows, ...layoutProps }: ImportRowListProps) {
  const navigation = useNavigation();
  const items = useMemo(() => rows.map((row) => ({ ...row, id: String(row.rowNumber) })), [rows]);
  return (
    <ListLayout
      {...layoutProps}
      onBack={navigation.goBack}
      toolbar={<ConnectivityBanner />}
      items={items}
      renderItem={(row) => <ImportRowCard row={row} />}
    />
  );
}

function ImportRowCard({ row }: { row: ImportRow }) {
  const { rowNumber, status, displayName, phone, reason, firstRowNumber } = row;
  const { t } = useTranslation('memberImport');
  return (
    <Card accessible>
      <ItemRow
        title={displayName ?? t('row.noName')}
        subtitle={joinCaption(t('row.number', { rowNumber }), phone && formatPhone(phone))}
        trailing={<Badge tone={TONES_BY_STATUS[status]} label={t(`row.status.${status}`)} />}
      />
      {reason && (
        <Typography
          variant="caption"
          color={status === 'invalid' ? 'danger' : 'warning'}
          className="-mt-1.5 px-4 pb-3.5">
          {t(`row.reason.${reason}`, { firstRowNumber })}
        </Typography>
      )}
    </Card>
  );
}
