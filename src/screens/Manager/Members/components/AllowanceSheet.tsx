import type { Membership } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { HoursInput } from './HoursInput';
import { SubmitButton } from '../../../../components/SubmitButton';
import { BottomSheet, Typography } from '../../../../components/ui';
import { useAllowanceForm } from '../../../../hooks/members/useCreditForms';

interface AllowanceSheetProps {
  membership: Membership;
  onClose: () => void;
}

export function AllowanceSheet({ membership, onClose }: AllowanceSheetProps) {
  const { t } = useTranslation(['members', 'common']);
  const { control, submission } = useAllowanceForm(membership, onClose);

  return (
    <BottomSheet
      title={t('allowance.title')}
      onClose={onClose}
      isPending={submission.isPending}
      footer={<SubmitButton label={t('common:save')} submission={submission} />}>
      <HoursInput
        control={control}
        name="allowanceHours"
        label={t('allowance.label')}
        hint={t('allowance.hint')}
        autoFocus
      />
      <Typography color="secondary">{t('allowance.message')}</Typography>
    </BottomSheet>
  );
}
