import { useNavigation } from '@react-navigation/native';
import { LOCALES, type Locale } from '@soleira/domain';
import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationRow } from './components/ConfirmationRow';
import { CreditSection } from './components/CreditSection';
import { DataExportRow } from './components/DataExportRow';
import { ProfileRow } from './components/ProfileRow';
import { SignOutSheet } from './components/SignOutSheet';
import { Page } from '../../components/Page';
import {
  Button,
  ItemRow,
  OptionSheet,
  RowGroup,
  SectionTitle,
  Typography,
} from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useLanguageSetting } from '../../hooks/settings/useLanguageSetting';
import { useManagerMemberships } from '../../hooks/useOwnAccess';
import { joinCaption } from '../../utils/text';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const managedSpaceNames = useManagerMemberships().map(({ spaceName }) => spaceName);
  const { locale, setLocale } = useLanguageSetting();
  const [activeSheet, setActiveSheet] = useState<'language' | 'signOut' | null>(null);
  const closeSheet = () => setActiveSheet(null);
  const getLanguageLabel = (value: Locale | null) => t(`language.${value ?? 'system'}`);

  return (
    <Page title={t('title')}>
      <RowGroup>
        <ProfileRow />
        {managedSpaceNames.length > 0 && (
          <ItemRow
            icon="briefcase-outline"
            iconTone="brand"
            title={t('managerArea')}
            subtitle={joinCaption(...managedSpaceNames)}
            subtitleLineCount={2}
            onPress={() => navigation.navigate(ROUTES.MANAGER_HOME)}
          />
        )}
      </RowGroup>
      <CreditSection />

      <SectionTitle title={t('sections.phone')} />
      <RowGroup>
        <ConfirmationRow />
        <ItemRow
          icon="language-outline"
          title={t('language.title')}
          subtitle={getLanguageLabel(locale)}
          onPress={() => setActiveSheet('language')}
        />
        <ItemRow
          icon="shield-checkmark-outline"
          title={t('permissions.title')}
          subtitle={t('permissions.hint')}
          onPress={() => navigation.navigate(ROUTES.PERMISSIONS)}
        />
      </RowGroup>

      <SectionTitle title={t('sections.account')} />
      <RowGroup>
        <ItemRow
          icon="phone-portrait-outline"
          title={t('devices.title')}
          subtitle={t('devices.hint')}
          onPress={() => navigation.navigate(ROUTES.SIGNED_IN_DEVICES)}
        />
        <DataExportRow />
        <ItemRow
          icon="trash-outline"
          iconTone="danger"
          title={t('deletion.title')}
          onPress={() => navigation.navigate(ROUTES.DELETE_ACCOUNT)}
        />
      </RowGroup>

      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t('common:signOut')}
        onPress={() => setActiveSheet('signOut')}
      />
      <Typography variant="caption" color="secondary" className="text-center">
        {t('version', { version: Constants.expoConfig?.version })}
      </Typography>

      {activeSheet === 'language' && (
        <OptionSheet
          title={t('language.title')}
          options={[null, ...LOCALES].map((value) => ({ value, label: getLanguageLabel(value) }))}
          value={locale}
          onChange={setLocale}
          onClose={closeSheet}
        />
      )}
      {activeSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
    </Page>
  );
}
