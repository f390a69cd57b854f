import type { Locale } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { selectLocale } from '../config/i18n';

export function useLocale(): Locale {
  return selectLocale([useTranslation().i18n.language]);
}
