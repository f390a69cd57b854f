import { MAX_NAME_LENGTH, type Door } from '@soleira/domain';
import { Controller, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EnrollmentFields } from './EnrollmentFields';
import { RolePicker } from './RolePicker';
import { DiscardGuard } from '../../../../components/DiscardGuard';
import { Page } from '../../../../components/Page';
import { PhoneInput } from '../../../../components/PhoneInput/PhoneInput';
import { SubmitButton } from '../../../../components/SubmitButton';
import { FormTextInput, LabeledField } from '../../../../components/ui';
import { useManagedSpace } from '../../../../hooks/manager/useManagedSpace';
import { useInviteForm } from '../../../../hooks/members/useInviteForm';
import type { StackParams } from '../../../../navigation/types';
import { useFormExit } from '../../../useFormExit';

interface InviteFormProps {
  params: StackParams['InviteMember'];
  doors: Door[];
}

export function InviteForm({ params, doors }: InviteFormProps) {
  const { t } = useTranslation('members');
  const exitForm = useFormExit();
  const { spaceKind, spaceName } = useManagedSpace(params.spaceId);
  const { form, submission } = useInviteForm(params, doors, () => exitForm(t('invite.sent')));

  return (
    <Page
      title={t(`${spaceKind}.inviteTitle`)}
      subtitle={spaceName}
      footer={<SubmitButton label={t('invite.submit')} submission={submission} />}>
      <FormTextInput
        control={form.control}
        name="displayName"
        label={t('name.label')}
        invalidMessage={t('name.invalid')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <Controller
        control={form.control}
        name="phoneEntry"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <PhoneInput
            ref={ref}
            label={t('invite.phone')}
            value={value}
            onChange={onChange}
            showsError={fieldState.invalid}
          />
        )}
      />
      <LabeledField label={t('role.title')}>
        <Controller
          control={form.control}
          name="role"
          render={({ field }) => (
            <RolePicker spaceKind={spaceKind} value={field.value} onChange={field.onChange} />
          )}
        />
      </LabeledField>
      <FormProvider {...form}>
        <EnrollmentFields doors={doors} spaceKind={spaceKind} />
      </FormProvider>
      <DiscardGuard isEnabled={form.formState.isDirty && !submission.isPending} />
    </Page>
  );
}
