import { formatDuration } from '@soleira/domain';
import { useWatch, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextInput } from '../../../../components/ui';
import { parseHoursEntry } from '../../../../utils/hoursEntry';
import { joinCaption } from '../../../../utils/text';

const MAX_TEXT_LENGTH = 12;

interface HoursInputProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
  autoFocus?: boolean;
}

/** The hint starts with the duration as it will be saved, since `1,30` is not 1 h 30 min. */
export function HoursInput<Values extends FieldValues, Output>({
  hint,
  ...inputProps
}: HoursInputProps<Values, Output>) {
  const { t } = useTranslation('members');
  const minutes = parseHoursEntry(useWatch({ control: inputProps.control, name: inputProps.name }));
  return (
    <FormTextInput
      {...inputProps}
      hint={joinCaption(minutes ? formatDuration(minutes) : null, hint)}
      invalidMessage={t('credits.invalidHours')}
      keyboardType="decimal-pad"
      returnKeyType="done"
      maxLength={MAX_TEXT_LENGTH}
      selectTextOnFocus
    />
  );
}
