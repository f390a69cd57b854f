import { FlashList } from '@shopify/flash-list';
import { matchesSearchText, type Locale } from '@soleira/domain';
import englishCountries from 'i18n-iso-countries/langs/en.json';
import portugueseCountries from 'i18n-iso-countries/langs/pt.json';
import { getCountries, getCountryCallingCode, type CountryCode } from 'libphonenumber-js/max';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { sortByName } from '../../utils/text';
import { BottomSheet, ChoiceRow, SearchInput, Typography } from '../ui';

/** Hermes has no `Intl.DisplayNames`. A country with several names lists the usual one first. */
const COUNTRY_NAMES: Record<Locale, Record<string, string | string[]>> = {
  en: englishCountries.countries,
  'pt-BR': portugueseCountries.countries,
};

function listCountries(locale: Locale, selectedCode: CountryCode) {
  const countries = sortByName(
    getCountries().flatMap((code) => {
      const [name] = [COUNTRY_NAMES[locale][code]].flat();
      return name ? [{ code, name, label: `${name} (+${getCountryCallingCode(code)})` }] : [];
    })
  );
  return [
    ...countries.filter(({ code }) => code === selectedCode),
    ...countries.filter(({ code }) => code !== selectedCode),
  ];
}

interface CountrySheetProps {
  country: CountryCode;
  onChange: (country: CountryCode) => void;
  onClose: () => void;
}

export function CountrySheet({ country, onChange, onClose }: CountrySheetProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const [searchText, setSearchText] = useState('');
  const countries = useMemo(() => listCountries(locale, country), [locale, country]);

  return (
    <BottomSheet title={t('phone.country')} onClose={onClose} hasOwnScrolling>
      <SearchInput label={t('phone.searchCountries')} value={searchText} onChange={setSearchText} />
      <View className="-mx-4 flex-1">
        <FlashList
          data={countries.filter(({ label }) => matchesSearchText(label, searchText))}
          keyExtractor={({ code }) => code}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={
            <Typography color="secondary" className="p-4 text-center">
              {t('phone.noCountry')}
            </Typography>
          }
          renderItem={({ item }) => (
            <ChoiceRow
              role="radio"
              title={item.label}
              isChecked={item.code === country}
              onPress={() => {
                onChange(item.code);
                onClose();
              }}
            />
          )}
        />
      </View>
    </BottomSheet>
  );
}
