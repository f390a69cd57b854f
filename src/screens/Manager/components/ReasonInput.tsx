import { MAX_MANAGER_NOTE_LENGTH } from '@soleira/domain';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextInput } from '../../../components/ui';

interface ReasonInputProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  isRequired?: boolean;
}

/** Why a manager cancels bookings; each booker receives the text. */
export function ReasonInput<Values extends FieldValues>({
  control,
  name,
  isRequired = false,
}: ReasonInputProps<Values>) {
  const { t } = useTranslation('agenda');
  return (
    <FormTextInput
      control={control}
      name={name}
      label={t(isRequired ? 'reason.label' : 'reason.optionalLabel')}
      placeholder={t('reason.example')}
      hint={t('reason.hint')}
      invalidMessage={t('reason.invalid')}
      maxLength={MAX_MANAGER_NOTE_LENGTH}
      returnKeyType="done"
    />
  );
}
