import { useTranslation } from 'react-i18next';

import { PermissionRow } from './components/PermissionRow';
import { Page } from '../../components/Page';
import { RowGroup, Typography } from '../../components/ui';

export function PermissionsScreen() {
  const { t } = useTranslation('settings');

  return (
    <Page title={t('permissions.title')}>
      <Typography color="secondary">{t('permissions.intro')}</Typography>
      <RowGroup>
        <PermissionRow name="bluetooth" icon="bluetooth-outline" />
        <PermissionRow name="location" icon="location-outline" />
        <PermissionRow name="push" icon="notifications-outline" />
        <PermissionRow name="camera" icon="camera-outline" />
        <PermissionRow name="contacts" icon="people-outline" />
      </RowGroup>
    </Page>
  );
}
