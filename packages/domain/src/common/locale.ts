export const LOCALES = ['en', 'pt-BR'] as const;
export type Locale = (typeof LOCALES)[number];

const PORTUGUESE_CALLING_CODES = ['+55', '+351'];

/** The language of messages to a number whose owner has not used the app yet. */
export function inferLocaleFromPhone(phone: string): Locale {
  return PORTUGUESE_CALLING_CODES.some((code) => phone.startsWith(code)) ? 'pt-BR' : 'en';
}
