import { tz } from '@date-fns/tz';
import { useNavigation } from '@react-navigation/native';
import { findExportRangeViolation, type TimeInterval } from '@soleira/domain';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatePresets } from './useDatePresets';
import { useRuntime } from '../../context/RuntimeContext';
import { downloadCsv, type ExportName } from '../../services/csvExportService';
import { useAction } from '../useAction';
import { useErrorMessage } from '../useErrorMessage';
import { useLocale } from '../useLocale';

interface ExportSelection {
  name: ExportName;
  range: TimeInterval;
}

/** `access-log_2027-03-01_2027-03-31.csv` */
function buildFileName(prefix: string, range: TimeInterval, timezone: string): string {
  const formatDate = (time: number) => format(time, 'yyyy-MM-dd', { in: tz(timezone) });
  return `${prefix}_${formatDate(range.startsAt)}_${formatDate(range.endsAt - 1)}.csv`;
}

/** Leaving the screen cancels a download, so the share sheet never opens over another screen. */
export function useCsvExport(spaceId: string, timezone: string) {
  const { t } = useTranslation('logs');
  const { api, gateways } = useRuntime();
  const navigation = useNavigation();
  const locale = useLocale();
  const getErrorMessage = useErrorMessage();
  const { thisMonth } = useDatePresets(timezone);
  const [selection, setSelection] = useState<ExportSelection>({
    name: 'exportAccessLog',
    range: thisMonth,
  });
  const [progress, setProgress] = useState(0);
  const { name, range } = selection;

  const submission = useAction(async () => {
    setProgress(0);
    const request = { requestId: gateways.system.generateUuid(), spaceId, locale, ...range };
    const text = await downloadCsv(api, name, request, {
      onProgress: setProgress,
      isCancelled: () => !navigation.isFocused(),
    });
    if (text === null) return;
    const fileName = buildFileName(t(`exports.${name}.fileName`), range, timezone);
    await gateways.files.shareFile({ name: fileName, mimeType: 'text/csv', text });
  });

  function changeSelection(changes: Partial<ExportSelection>): void {
    submission.clearError();
    setSelection({ ...selection, ...changes });
  }

  const violation = findExportRangeViolation(range, timezone);
  const rangeErrorMessage = violation ? getErrorMessage(violation) : undefined;
  return { selection, changeSelection, rangeErrorMessage, progress, submission };
}
