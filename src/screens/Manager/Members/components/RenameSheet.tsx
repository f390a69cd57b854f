import { MAX_NAME_LENGTH, type Membership } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '../../../../components/SubmitButton';
import { BottomSheet, FormTextInput } from '../../../../components/ui';
import { useRenameForm } from '../../../../hooks/members/useMembershipUpdate';

interface RenameSheetProps {
  membership: Membership;
  onClose: () => void;
}

export function RenameSheet({ membership, onClose }: RenameSheetProps) {
  const { t } = useTranslation(['members', 'common']);
  const { control, submission } = useRenameForm(membership, onClose);

  return (
    <BottomSheet
      title={t('name.edit')}
      onClose={onClose}
      isPending={submission.isPending}
      footer={<SubmitButton label={t('common:save')} submission={submission} />}>
      <FormTextInput
        control={control}
        name="displayName"
        label={t('name.label')}
        hint={t('name.hint')}
        invalidMessage={t('name.invalid')}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={submission.run}
      />
    </BottomSheet>
  );
}
