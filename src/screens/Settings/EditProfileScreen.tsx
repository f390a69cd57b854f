import { formatPhone, MAX_NAME_LENGTH, type User } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { ProfilePhotoEditor } from './components/ProfilePhotoEditor';
import { DiscardGuard } from '../../components/DiscardGuard';
import { LoadStatus } from '../../components/LoadStatus';
import { Page } from '../../components/Page';
import { Banner, Button, FormTextInput, LabeledField, Typography } from '../../components/ui';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useDisplayNameForm } from '../../hooks/useDisplayNameForm';
import { useUser } from '../../hooks/useUser';
import type { ScreenProps } from '../../navigation/types';

function ProfileForm({ user, onSaved }: { user: User; onSaved: () => void }) {
  const { t } = useTranslation(['settings', 'common']);
  const isOnline = useIsOnline();
  const { form, submission } = useDisplayNameForm(user.displayName, onSaved);

  return (
    <Page
      title={t('profile.title')}
      footer={
        <>
          <Banner tone="danger" message={submission.errorMessage} />
          <Button
            label={t('common:save')}
            onPress={submission.run}
            isDisabled={!isOnline}
            isPending={submission.isPending}
          />
        </>
      }>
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

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation('settings');
  const user = useUser();

  if (user.data) return <ProfileForm user={user.data} onSaved={navigation.goBack} />;
  return (
    <Page title={t('profile.title')}>
      <LoadStatus state={user} />
    </Page>
  );
}
