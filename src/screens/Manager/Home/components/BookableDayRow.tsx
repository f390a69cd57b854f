import { isBookableDayValid, MINUTES_PER_DAY, type BookableDay } from '@soleira/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TimeOfDayInput } from '../../../../components/TimeOfDayInput';
import { ToggleRow, Typography } from '../../../../components/ui';

interface BookableDayRowProps {
  dayName: string;
  /** Undefined on a closed day. */
  day: BookableDay | undefined;
  onToggle: (isOpen: boolean) => void;
  onChange: (day: BookableDay) => void;
  /** Shown under the hours. */
  children: ReactNode;
}

export function BookableDayRow({
  dayName,
  day,
  onToggle,
  onChange,
  children,
}: BookableDayRowProps) {
  const { t } = useTranslation(['manager', 'errors']);
  return (
    <View>
      <ToggleRow
        title={dayName}
        subtitle={day ? undefined : t('rules.closed')}
        value={day !== undefined}
        onChange={onToggle}
      />
      {day && (
        <View className="gap-2 px-4 pb-3.5">
          <View className="flex-row items-center gap-2">
            <TimeOfDayInput
              label={t('rules.start', { dayName })}
              minuteOfDay={day.startMinute}
              minuteInterval={30}
              onChange={(startMinute) => onChange({ ...day, startMinute })}
            />
            <Typography aria-hidden color="secondary">
              –
            </Typography>
            <TimeOfDayInput
              label={t('rules.end', { dayName })}
              minuteOfDay={day.endMinute}
              minuteInterval={30}
              onChange={(minute) =>
                onChange({ ...day, endMinute: minute === 0 ? MINUTES_PER_DAY : minute })
              }
            />
          </View>
          {!isBookableDayValid(day) && (
            <Typography variant="caption" color="danger">
              {t('errors:invalid_bookable_hours')}
            </Typography>
          )}
          {children}
        </View>
      )}
    </View>
  );
}
