import { getLocalDay, type Grant, type TimeInterval } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { DateAndTimeField } from '../../../components/DateAndTimeField';
import { useNow } from '../../../hooks/useNow';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';

interface PeriodFieldsProps {
  value: TimeInterval;
  onChange: (value: TimeInterval) => void;
  /** The pickers offer only dates within this grant's period. */
  parent: Grant;
}

export function PeriodFields({ value, onChange, parent }: PeriodFieldsProps) {
  const { timezone } = parent;
  const { t } = useTranslation('sharing');
  const { appendZoneLabel } = useTimeFormatter(timezone);
  const today = getLocalDay(useNow(), timezone);
  const pickerProps = {
    timezone,
    minValue: Math.max(today.startsAt, parent.startsAt ?? 0),
    maxValue: parent.endsAt ?? undefined,
  };

  /** A start that passes the end moves the end with it. */
  function setStart(startsAt: number): void {
    const shiftMs = startsAt < value.endsAt ? 0 : startsAt - value.startsAt;
    onChange({ startsAt, endsAt: Math.min(value.endsAt + shiftMs, parent.endsAt ?? Infinity) });
  }

  return (
    <>
      <DateAndTimeField
        {...pickerProps}
        label={appendZoneLabel(t('share.startsAt'), value.startsAt)}
        value={value.startsAt}
        onChange={setStart}
      />
      <DateAndTimeField
        {...pickerProps}
        label={appendZoneLabel(t('share.endsAt'), value.endsAt)}
        value={value.endsAt}
        onChange={(endsAt) => onChange({ ...value, endsAt })}
      />
    </>
  );
}
