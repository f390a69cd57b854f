import type { SpaceKind } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { DateRangePicker } from './components/DateRangePicker';
import { Page } from '../../../components/Page';
import {
  Banner,
  Button,
  ChoiceRow,
  LabeledField,
  ProgressBar,
  RowGroup,
} from '../../../components/ui';
import { useCsvExport } from '../../../hooks/logs/useCsvExport';
import { useManagedSpace } from '../../../hooks/manager/useManagedSpace';
import { useIsOnline } from '../../../hooks/useConnectivity';
import type { ScreenProps } from '../../../navigation/types';
import type { ExportName } from '../../../services/csvExportService';

const EXPORT_NAMES: Record<SpaceKind, ExportName[]> = {
  coworking: ['exportAccessLog', 'exportCreditLedger'],
  residential: ['exportAccessLog'],
};
const EXPORT_ICONS = {
  exportAccessLog: 'list-outline',
  exportCreditLedger: 'wallet-outline',
} as const;

export function ExportsScreen({ route }: ScreenProps<'Exports'>) {
  const { spaceId } = route.params;
  const { t } = useTranslation('logs');
  const isOnline = useIsOnline();
  const { timezone, spaceKind, caption } = useManagedSpace(spaceId);
  const { selection, changeSelection, rangeErrorMessage, progress, submission } = useCsvExport(
    spaceId,
    timezone
  );

  return (
    <Page
      title={t('exports.title')}
      subtitle={caption}
      footer={
        <>
          <Banner tone="danger" message={submission.errorMessage} />
          {submission.isPending && (
            <ProgressBar fraction={progress} label={t('exports.progress')} />
          )}
          <Button
            icon="share-outline"
            label={t('exports.action')}
            onPress={submission.run}
            isDisabled={!isOnline || rangeErrorMessage !== undefined}
            isPending={submission.isPending}
          />
        </>
      }>
      <LabeledField label={t('exports.content')}>
        <RowGroup>
          {EXPORT_NAMES[spaceKind].map((name) => (
            <ChoiceRow
              key={name}
              role="radio"
              icon={EXPORT_ICONS[name]}
              title={t(`exports.${name}.title`)}
              subtitle={t(`exports.${name}.hint`)}
              isChecked={name === selection.name}
              isDisabled={submission.isPending}
              onPress={() => changeSelection({ name })}
            />
          ))}
        </RowGroup>
      </LabeledField>
      <LabeledField label={t('exports.period')} errorMessage={rangeErrorMessage}>
        <DateRangePicker
          range={selection.range}
          timezone={timezone}
          onChange={(range) => changeSelection({ range })}
        />
      </LabeledField>
      <Banner tone="navy" message={t('exports.note')} />
    </Page>
  );
}
