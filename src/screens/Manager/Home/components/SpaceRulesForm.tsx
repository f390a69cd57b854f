import { MAX_PHONE_LENGTH, type Space } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { BookableHoursField } from './BookableHoursField';
import { DiscardGuard } from '../../../../components/DiscardGuard';
import { Page } from '../../../../components/Page';
import { SubmitButton } from '../../../../components/SubmitButton';
import { FormTextInput } from '../../../../components/ui';
import { useManagedSpace } from '../../../../hooks/manager/useManagedSpace';
import { useSpaceRulesForm } from '../../../../hooks/manager/useSpaceRulesForm';
import { useFormExit } from '../../../useFormExit';

export function SpaceRulesForm({ title, space }: { title: string; space: Space }) {
  const { t } = useTranslation(['manager', 'common', 'errors']);
  const exitForm = useFormExit();
  const { caption } = useManagedSpace(space.id);
  const { control, isDirty, submission } = useSpaceRulesForm(space, () =>
    exitForm(t('rules.saved'))
  );

  return (
    <Page
      title={title}
      subtitle={caption}
      footer={
        <SubmitButton label={t('common:save')} submission={submission} isDisabled={!isDirty} />
      }>
      <FormTextInput
        control={control}
        name="receptionPhone"
        label={t(`rules.phone.${space.kind}`)}
        hint={t('rules.phoneHint')}
        placeholder={t('rules.phoneExample')}
        invalidMessage={t('errors:invalid_reception_phone')}
        inputMode="tel"
        autoComplete="off"
        maxLength={MAX_PHONE_LENGTH}
        returnKeyType="done"
      />
      {space.kind === 'coworking' && <BookableHoursField control={control} />}
      <DiscardGuard isEnabled={isDirty && !submission.isPending} />
    </Page>
  );
}
