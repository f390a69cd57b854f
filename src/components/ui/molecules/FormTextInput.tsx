import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { TextBox, type TextBoxProps } from '../atoms';
import { LabeledField } from './LabeledField';

interface FormTextInputProps<Values extends FieldValues, Output> extends TextBoxProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
  /** The user's text for a schema violation; yup's own messages are for developers. */
  invalidMessage: string;
}

export function FormTextInput<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  invalidMessage,
  ...inputProps
}: FormTextInputProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <LabeledField
      label={label}
      hint={hint}
      errorMessage={fieldState.invalid ? invalidMessage : undefined}>
      <TextBox
        ref={ref}
        accessibilityLabel={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={fieldState.invalid}
        {...inputProps}
      />
    </LabeledField>
  );
}
