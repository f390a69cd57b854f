import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LabeledField, Touchable, Typography } from '../../../components/ui';

interface WeekdayPickerProps {
  /** 0 is Sunday. */
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps) {
  const { t } = useTranslation(['sharing', 'common']);

  function renderWeekday(label: string, weekday: number) {
    const isSelected = weekdays.includes(weekday);
    const otherWeekdays = weekdays.filter((selectedWeekday) => selectedWeekday !== weekday);
    return (
      <Touchable
        key={weekday}
        accessibilityRole="checkbox"
        aria-checked={isSelected}
        onPress={() => onChange(isSelected ? otherWeekdays : [...otherWeekdays, weekday].sort())}
        className={`size-touch items-center justify-center rounded-full ${isSelected ? 'bg-navy' : 'bg-card'}`}>
        <Typography
          variant="label"
          color={isSelected ? 'inverse' : 'secondary'}
          maxFontSizeMultiplier={1.3}>
          {label}
        </Typography>
      </Touchable>
    );
  }

  return (
    <LabeledField
      label={t('schedule.days')}
      errorMessage={weekdays.length === 0 ? t('schedule.noDays') : undefined}>
      <View className="flex-row flex-wrap justify-between">
        {t('common:time.weekdays', { returnObjects: true }).map(renderWeekday)}
      </View>
    </LabeledField>
  );
}
