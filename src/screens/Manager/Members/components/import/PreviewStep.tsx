import { countImportRows } from '@soleira/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportRowList } from './ImportRowList';
import { Button, SegmentedControl, Typography } from '../../../../../components/ui';
import type { ImportPreview } from '../../../../../hooks/members/useImportPreview';
import { joinCaption } from '../../../../../utils/text';

/** The rows that need the manager's attention come first. */
const STATUS_ORDER = ['invalid', 'new', 'existing'] as const;

interface PreviewStepProps {
  preview: ImportPreview;
  onChangeFile: () => void;
  onContinue: () => void;
}

export function PreviewStep({
  preview: { file, rows },
  onChangeFile,
  onContinue,
}: PreviewStepProps) {
  const { t } = useTranslation(['memberImport', 'common']);
  const options = STATUS_ORDER.flatMap((value) => {
    const rowCount = countImportRows(rows, value);
    return rowCount > 0 ? { value, label: t(`preview.filter.${value}`, { rowCount }) } : [];
  });
  const [status, setStatus] = useState(options[0]?.value);
  const visibleRows = useMemo(() => rows.filter((row) => row.status === status), [rows, status]);
  const newCount = countImportRows(rows, 'new');

  return (
    <ImportRowList
      title={t('preview.title')}
      subtitle={joinCaption(file.fileName, file.sheetName)}
      rows={visibleRows}
      listHeader={
        <>
          <Typography role="heading" variant="subtitle">
            {newCount > 0 ? t('preview.heading', { count: newCount }) : t('preview.nobodyNew')}
          </Typography>
          <SegmentedControl
            label={t('preview.filterLabel')}
            options={options}
            value={status}
            onChange={setStatus}
            isCompact
          />
          <Typography color="secondary">{t(`preview.message.${status ?? 'new'}`)}</Typography>
        </>
      }
      footer={
        newCount > 0 ? (
          <Button label={t('common:continue')} onPress={onContinue} />
        ) : (
          <Button variant="secondary" label={t('preview.chooseAnother')} onPress={onChangeFile} />
        )
      }
    />
  );
}
