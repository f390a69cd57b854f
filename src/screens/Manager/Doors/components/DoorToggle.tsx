import type { DoorFields } from '@soleira/domain';
import { useController, type Control, type FieldPathByValue } from 'react-hook-form';

import { ToggleRow } from '../../../../components/ui';

interface DoorToggleProps {
  control: Control<DoorFields>;
  name: FieldPathByValue<DoorFields, boolean>;
  title: string;
  subtitle: string;
}

export function DoorToggle({ control, name, ...rowProps }: DoorToggleProps) {
  const { field } = useController({ control, name });
  return <ToggleRow {...rowProps} value={field.value} onChange={field.onChange} />;
}
