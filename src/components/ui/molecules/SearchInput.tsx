import { useTranslation } from 'react-i18next';

import { IconButton, TextBox } from '../atoms';

const MAX_SEARCH_LENGTH = 80;

interface SearchInputProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchInput({ label, value, onChange, autoFocus }: SearchInputProps) {
  const { t } = useTranslation();
  return (
    <TextBox
      icon="search"
      accessibilityLabel={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_SEARCH_LENGTH}
      returnKeyType="search"
      trailing={
        value !== '' && <IconButton icon="close" label={t('clear')} onPress={() => onChange('')} />
      }
    />
  );
}
