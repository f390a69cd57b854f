import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DiscardGuard } from '../../../../../components/DiscardGuard';
import { Page } from '../../../../../components/Page';
import { SubmitButton } from '../../../../../components/SubmitButton';
import {
  Banner,
  IconTile,
  OptionSheet,
  RowGroup,
  SectionTitle,
  Typography,
} from '../../../../../components/ui';
import { useManagedSpace } from '../../../../../hooks/manager/useManagedSpace';
import {
  useImportPreview,
  type ImportPreview,
} from '../../../../../hooks/members/useImportPreview';

const EXAMPLE_ROWS = ['header', 'first', 'second'] as const;

interface FileStepProps {
  spaceId: string;
  isFormDirty: boolean;
  onPreview: (preview: ImportPreview) => void;
}

export function FileStep({ spaceId, isFormDirty, onPreview }: FileStepProps) {
  const { t } = useTranslation('memberImport');
  const { spaceKind, spaceName } = useManagedSpace(spaceId);
  const { fileCheck, sheetNames } = useImportPreview(spaceId, onPreview);
  const errorMessage = sheetNames ? undefined : fileCheck.errorMessage;

  return (
    <Page
      title={t(`title.${spaceKind}`)}
      subtitle={spaceName}
      footer={
        <SubmitButton label={t('file.choose')} submission={{ ...fileCheck, errorMessage }} />
      }>
      <View className="gap-2 pt-2">
        <IconTile icon="document-text-outline" tone="brand" isLarge />
        <Typography role="heading" variant="subtitle" className="pt-2">
          {t('file.heading')}
        </Typography>
        <Typography color="secondary">{t('file.message')}</Typography>
      </View>
      <SectionTitle title={t('example.title')} />
      <RowGroup>
        {EXAMPLE_ROWS.map((row) => (
          <View key={row} accessible className="flex-row gap-3 px-4 py-3">
            {t(`example.${row}`, { returnObjects: true }).map((cell) => (
              <Typography
                key={cell}
                variant={row === 'header' ? 'label' : 'caption'}
                className="flex-1">
                {cell}
              </Typography>
            ))}
          </View>
        ))}
      </RowGroup>
      <Banner tone="navy" message={t('file.previewNotice')} />

      {sheetNames ? (
        <OptionSheet
          title={t('file.chooseSheet')}
          options={sheetNames.map((name) => ({ value: name, label: name }))}
          value=""
          onChange={fileCheck.run}
          onClose={fileCheck.clearError}
        />
      ) : (
        <DiscardGuard isEnabled={isFormDirty} />
      )}
    </Page>
  );
}
