import { MAX_MANAGER_NOTE_LENGTH } from '@soleira/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { HoursInput } from './HoursInput';
import { SubmitButton } from '../../../../components/SubmitButton';
import { BottomSheet, FormTextInput, SegmentedControl } from '../../../../components/ui';
import type { AdjustmentForm } from '../../../../hooks/members/useCreditForms';

/** The screen owns the form, so what was typed survives closing the sheet by accident. */
export function AdjustmentSheet({
  control,
  submission,
  onClose,
}: AdjustmentForm & { onClose: () => void }) {
  const { t } = useTranslation('members');
  const { value: isDeduction, onChange } = useController({ control, name: 'isDeduction' }).field;

  return (
    <BottomSheet
      title={t('adjustment.title')}
      onClose={onClose}
      isPending={submission.isPending}
      footer={
        <SubmitButton
          label={t(isDeduction ? 'adjustment.submitDeduction' : 'adjustment.submitAddition')}
          submission={submission}
        />
      }>
      <SegmentedControl
        label={t('adjustment.title')}
        options={[
          { value: false, label: t('adjustment.add') },
          { value: true, label: t('adjustment.deduct') },
        ]}
        value={isDeduction}
        onChange={onChange}
      />
      <HoursInput
        control={control}
        name="hours"
        label={t('adjustment.hours')}
        hint={t(isDeduction ? 'adjustment.deductionHint' : 'adjustment.additionHint')}
      />
      <FormTextInput
        control={control}
        name="note"
        label={t('adjustment.note')}
        hint={t('adjustment.noteHint')}
        invalidMessage={t('adjustment.noteInvalid')}
        maxLength={MAX_MANAGER_NOTE_LENGTH}
      />
    </BottomSheet>
  );
}
