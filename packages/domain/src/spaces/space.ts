import { object, type InferType } from 'yup';

import {
  createEnumField,
  createListField,
  idField,
  integerField,
  textField,
  timeField,
} from '../common/fields';
import { MINUTES_PER_DAY } from '../common/time';

export const SPACE_KINDS = ['coworking', 'residential'] as const;
export type SpaceKind = (typeof SPACE_KINDS)[number];

export const bookableDaySchema = object({
  /** 0 is Sunday. */
  weekday: integerField.min(0).max(6),
  startMinute: integerField.min(0).max(MINUTES_PER_DAY),
  endMinute: integerField.min(0).max(MINUTES_PER_DAY),
});
export type BookableDay = InferType<typeof bookableDaySchema>;

export const spaceSchema = object({
  id: idField,
  name: textField,
  kind: createEnumField(SPACE_KINDS),
  timezone: textField,
  /** Null is unrestricted. Otherwise a weekday without an entry is closed. */
  bookableHours: createListField(bookableDaySchema).nullable(),
  receptionPhone: textField.nullable(),
  createdAt: timeField,
});
export type Space = InferType<typeof spaceSchema>;
