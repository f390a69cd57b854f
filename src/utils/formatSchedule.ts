import { formatMinuteOfDay, type WeeklySchedule } from '@soleira/domain';

/** `Mon, Tue, 08:00 – 20:00`. `dayNames` starts on Sunday. */
export function formatSchedule(
  { weekdays, startMinute, endMinute }: WeeklySchedule,
  dayNames: string[]
): string {
  const hours = `${formatMinuteOfDay(startMinute)} – ${formatMinuteOfDay(endMinute)}`;
  return [...dayNames.filter((_, weekday) => weekdays.includes(weekday)), hours].join(', ');
}
