import { formatPhone, MAX_NAME_LENGTH, type User } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { ProfilePhotoEditor } from './components/ProfilePhotoEditor';
import { DiscardGuard } from '../../components/DiscardGuard';
import { LoadStatus } from '../../components/LoadStatus';
import { Page } from '../../components/Page';
import { SubmitButton } from '../../components/SubmitButton';
import { FormTextInput, LabeledField, Typography } from '../../components/ui';
import { useDisplayNameForm } from '../../hooks/useDisplayNameForm';
import { useUser } from '../../hooks/useUser';
import { useFormExit } from '../useFormExit';

function ProfileForm({ user }: { user: User }) {
  const { t } = useTranslation(['settings', 'common']);
  const exitForm = useFormExit();
  const { form, submission } = useDisplayNameForm(user.displayName, () =>
    exitForm(t('common:saved'))
  );

  return (
    <Page
      title={t('profile.title')}
      footer={<SubmitButton label={t('common:save')} submission={submission} />}>
      <ProfilePhotoEditor user={user} />
      <FormTextInput
        control={form.control}
        name="displayName"
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        invalidMessage={t('profile.nameInvalid')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
      />
      <LabeledField label={t('profile.phone')} hint={t('profile.phoneHint')}>
        <Typography variant="heading">{formatPhone(user.phone)}</Typography>
      </LabeledField>
      <DiscardGuard isEnabled={form.formState.isDirty && !submission.isPending} />
    </Page>
  );
}

export function EditProfileScreen() {
  const { t } = useTranslation('settings');
  const user = useUser();

  if (user.data) return <ProfileForm user={user.data} />;
  return (
    <Page title={t('profile.title')}>
      <LoadStatus state={user} />
    </Page>
  );
}
