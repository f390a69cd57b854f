import { formatMinuteOfDay, type WeeklySchedule } from '@soleira/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WeekdayPicker } from './WeekdayPicker';
import { TimeOfDayInput } from '../../../components/TimeOfDayInput';
import { Card, LabeledField, ToggleRow } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';

const DEFAULT_SCHEDULE = { weekdays: [1, 2, 3, 4, 5], startMinute: 9 * 60, endMinute: 18 * 60 };
const BOUNDS = ['startMinute', 'endMinute'] as const;

interface HoursFieldProps {
  value: WeeklySchedule;
  onChange: (value: WeeklySchedule) => void;
  timezone: string;
}

function HoursField({ value, onChange, timezone }: HoursFieldProps) {
  const { t } = useTranslation('sharing');
  const label = useTimeFormatter(timezone).appendZoneLabel(t('schedule.hours'), useNow());
  const isOvernight = value.endMinute <= value.startMinute;

  return (
    <LabeledField
      label={label}
      hint={
        isOvernight
          ? t('schedule.overnight', { time: formatMinuteOfDay(value.endMinute) })
          : undefined
      }>
      <View className="flex-row gap-2">
        {BOUNDS.map((bound) => (
          <TimeOfDayInput
            key={bound}
            label={t(`schedule.${bound}`)}
            minuteOfDay={value[bound]}
            onChange={(minuteOfDay) => onChange({ ...value, [bound]: minuteOfDay })}
          />
        ))}
      </View>
    </LabeledField>
  );
}

interface ScheduleEditorProps {
  /** Null is any day and hour. */
  value: WeeklySchedule | null;
  onChange: (value: WeeklySchedule | null) => void;
  timezone: string;
  /** A required schedule cannot be switched off. */
  isRequired?: boolean;
}

export function ScheduleEditor({
  value,
  onChange,
  timezone,
  isRequired = false,
}: ScheduleEditorProps) {
  const { t } = useTranslation('sharing');

  return (
    <>
      {!isRequired && (
        <Card>
          <ToggleRow
            title={t('schedule.toggle')}
            subtitle={t('schedule.toggleHint')}
            value={value !== null}
            onChange={(isEnabled) => onChange(isEnabled ? DEFAULT_SCHEDULE : null)}
          />
        </Card>
      )}
      {value && (
        <WeekdayPicker
          weekdays={value.weekdays}
          onChange={(weekdays) => onChange({ ...value, weekdays })}
        />
      )}
      {value && <HoursField value={value} onChange={onChange} timezone={timezone} />}
    </>
  );
}
