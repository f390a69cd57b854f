import {
  bookableDaySchema,
  booleanField,
  createListField,
  findBookableHoursViolation,
  formatPhone,
  parseDialablePhone,
  textField,
  type Space,
} from '@soleira/domain';
import { useForm } from 'react-hook-form';
import { object, type InferType } from 'yup';

import { useRuntime } from '../../context/RuntimeContext';
import { createFormResolver } from '../../utils/createFormResolver';
import { useAction } from '../useAction';

export const DEFAULT_HOURS = { startMinute: 8 * 60, endMinute: 20 * 60 };
const DEFAULT_OPEN_DAYS = [1, 2, 3, 4, 5].map((weekday) => ({ weekday, ...DEFAULT_HOURS }));

const formSchema = object({
  /** `openDays` keeps its value while this is false, so that switching back loses nothing. */
  hasBookableHours: booleanField,
  openDays: createListField(bookableDaySchema),
  receptionPhone: textField.test((text) => text.trim() === '' || parseDialablePhone(text) !== null),
});
export type SpaceRulesValues = InferType<typeof formSchema>;

export function useSpaceRulesForm(space: Space, onSaved: () => void) {
  const { api } = useRuntime();
  const form = useForm<SpaceRulesValues>({
    resolver: createFormResolver(formSchema),
    // `space` may come from the cache; unedited fields follow the server's version when it arrives.
    resetOptions: { keepDirtyValues: true, keepDirty: true },
    values: {
      hasBookableHours: space.bookableHours !== null,
      openDays: space.bookableHours ?? DEFAULT_OPEN_DAYS,
      receptionPhone: space.receptionPhone ? formatPhone(space.receptionPhone) : '',
    },
  });
  const { dirtyFields, isDirty } = form.formState;

  async function saveRules({
    hasBookableHours,
    openDays,
    receptionPhone,
  }: SpaceRulesValues): Promise<void> {
    const bookableHours = hasBookableHours ? openDays : null;
    const violation = bookableHours && findBookableHoursViolation(bookableHours);
    if (violation) throw violation;

    // Sending only the edited rule preserves another manager's concurrent edit of the other.
    await api.callFunction('updateSpace', {
      spaceId: space.id,
      bookableHours:
        dirtyFields.hasBookableHours || dirtyFields.openDays ? bookableHours : undefined,
      receptionPhone: dirtyFields.receptionPhone ? receptionPhone : undefined,
    });
    onSaved();
  }

  const submission = useAction(() => form.handleSubmit(saveRules)());
  return { control: form.control, isDirty, submission };
}
