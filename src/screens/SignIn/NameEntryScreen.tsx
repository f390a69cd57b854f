import { MAX_NAME_LENGTH } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { SignInIntro } from './components/SignInIntro';
import { ConnectivityBanner } from '../../components/ConnectivityBanner';
import { Banner, Button, FormTextInput, ScrollLayout } from '../../components/ui';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useDisplayNameForm } from '../../hooks/useDisplayNameForm';

export function NameEntryScreen() {
  const { t } = useTranslation(['signIn', 'common']);
  const isOnline = useIsOnline();
  const { form, submission } = useDisplayNameForm('');

  return (
    <ScrollLayout
      toolbar={<ConnectivityBanner />}
      footer={
        <>
          <Banner tone="danger" message={submission.errorMessage} />
          <Button
            label={t('common:continue')}
            onPress={submission.run}
            isDisabled={!isOnline}
            isPending={submission.isPending}
          />
        </>
      }>
      <SignInIntro title={t('name.title')} message={t('name.message')} />
      <FormTextInput
        control={form.control}
        name="displayName"
        label={t('name.label')}
        invalidMessage={t('name.invalid')}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
      />
    </ScrollLayout>
  );
}
