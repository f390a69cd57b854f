import type { Locale } from '@soleira/domain';
import { createInstance, type i18n } from 'i18next';

import { en } from '../locales/en';
import { ptBR } from '../locales/pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const resources: Record<Locale, typeof en> = { en, 'pt-BR': ptBR };

/** The first supported language among the phone's, or English. */
export function selectLocale(languageTags: string[]): Locale {
  const languageTag = languageTags.find((tag) => /^(en|pt)\b/.test(tag));
  return languageTag?.startsWith('pt') ? 'pt-BR' : 'en';
}

export async function createI18n(locale: Locale): Promise<i18n> {
  const instance = createInstance();
  await instance.init({
    lng: locale,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources,
    // React Native renders text literally, so there is no markup to escape.
    interpolation: { escapeValue: false },
  });
  return instance;
}
