import { Chip, HorizontalScroller, type SelectOption } from '../../../components/ui';

interface FilterChipsProps<Value> {
  options: SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice from a row of options that may be wider than the screen. */
export function FilterChips<Value extends string | null>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>) {
  return (
    <HorizontalScroller>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </HorizontalScroller>
  );
}
