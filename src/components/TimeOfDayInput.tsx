import { DAY_MS, formatMinuteOfDay, MINUTE_MS } from '@soleira/domain';

import { DateTimeInput } from './ui';

/** The picker needs an instant. Any UTC day serves, since UTC has no daylight saving. */
const REFERENCE_DAY_START = Date.UTC(2020, 0, 1);

interface TimeOfDayInputProps {
  label: string;
  minuteOfDay: number;
  minuteInterval?: 30;
  /** Receives 0 to 1439. */
  onChange: (minuteOfDay: number) => void;
}

export function TimeOfDayInput({ minuteOfDay, onChange, ...inputProps }: TimeOfDayInputProps) {
  return (
    <DateTimeInput
      {...inputProps}
      mode="time"
      timezone="UTC"
      value={REFERENCE_DAY_START + minuteOfDay * MINUTE_MS}
      formattedValue={formatMinuteOfDay(minuteOfDay)}
      onChange={(time) => onChange(Math.floor((time % DAY_MS) / MINUTE_MS))}
    />
  );
}
