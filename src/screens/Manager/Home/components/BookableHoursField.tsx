import type { BookableDay } from '@soleira/domain';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BookableDayRow } from './BookableDayRow';
import { Button, Card, RowGroup, SectionTitle, ToggleRow } from '../../../../components/ui';
import { DEFAULT_HOURS, type SpaceRulesValues } from '../../../../hooks/manager/useSpaceRulesForm';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export function BookableHoursField({ control }: { control: Control<SpaceRulesValues> }) {
  const { t } = useTranslation('manager');
  const { value: hasHours, onChange: setHasHours } = useController({
    control,
    name: 'hasBookableHours',
  }).field;
  const { value: openDays, onChange: setOpenDays } = useController({
    control,
    name: 'openDays',
  }).field;
  const dayNames = t('rules.weekdays', { returnObjects: true });

  const findDay = (weekday: number) => openDays.find((day) => day.weekday === weekday);
  const firstDay = WEEKDAYS_FROM_MONDAY.map(findDay).find(Boolean);
  const { startMinute, endMinute } = firstDay ?? DEFAULT_HOURS;
  const hasEqualHours = openDays.every(
    (day) => day.startMinute === startMinute && day.endMinute === endMinute
  );

  function replaceDay(weekday: number, nextDay: BookableDay | null) {
    const otherDays = openDays.filter((day) => day.weekday !== weekday);
    const nextDays = nextDay ? [...otherDays, nextDay] : otherDays;
    setOpenDays(nextDays.sort((first, second) => first.weekday - second.weekday));
  }

  return (
    <>
      <SectionTitle title={t('rules.hours')} />
      <Card>
        <ToggleRow
          title={t('rules.limitHours')}
          subtitle={t(hasHours ? 'rules.limitedHint' : 'rules.unlimitedHint')}
          value={hasHours}
          onChange={setHasHours}
        />
      </Card>
      {hasHours && (
        <RowGroup>
          {WEEKDAYS_FROM_MONDAY.map((weekday) => (
            <BookableDayRow
              key={weekday}
              dayName={dayNames[weekday] ?? ''}
              day={findDay(weekday)}
              onToggle={(isOpen) =>
                replaceDay(weekday, isOpen ? { weekday, startMinute, endMinute } : null)
              }
              onChange={(day) => replaceDay(weekday, day)}>
              {weekday === firstDay?.weekday && !hasEqualHours && (
                <Button
                  variant="text"
                  label={t('rules.copyHours')}
                  onPress={() =>
                    setOpenDays(openDays.map((day) => ({ ...day, startMinute, endMinute })))
                  }
                />
              )}
            </BookableDayRow>
          ))}
        </RowGroup>
      )}
    </>
  );
}
