import type { Locale } from '@soleira/domain';
import { useStore } from 'zustand';

import { selectLocale } from '../../config/i18n';
import { useRuntime } from '../../context/RuntimeContext';
import { logError } from '../../utils/logError';

/** A null `locale` follows the phone's language. */
export function useLanguageSetting() {
  const { deviceSettings, gateways, i18n } = useRuntime();

  function setLocale(locale: Locale | null): void {
    deviceSettings.setState({ locale });
    i18n.changeLanguage(locale ?? selectLocale(gateways.system.getLanguageTags())).catch(logError);
  }

  return { locale: useStore(deviceSettings, (settings) => settings.locale), setLocale };
}
