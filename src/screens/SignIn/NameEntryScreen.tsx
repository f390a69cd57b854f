import { MAX_NAME_LENGTH } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { SignInIntro } from './components/SignInIntro';
import { ConnectivityBanner } from '../../components/ConnectivityBanner';
import { SubmitButton } from '../../components/SubmitButton';
import { FormTextInput, ScrollLayout } from '../../components/ui';
import { useDisplayNameForm } from '../../hooks/useDisplayNameForm';

export function NameEntryScreen() {
  const { t } = useTranslation(['signIn', 'common']);
  const { form, submission } = useDisplayNameForm('');

  return (
    <ScrollLayout
      toolbar={<ConnectivityBanner />}
      footer={<SubmitButton label={t('common:continue')} submission={submission} />}>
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
