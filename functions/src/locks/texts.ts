import type { Locale } from '@soleira/domain';

export type LockAlertTopic = 'lock_offline' | 'lock_jammed';
type FormatAlert = (doorName: string) => { title: string; body: string };

export const lockAlertTexts: Record<Locale, Record<LockAlertTopic, FormatAlert>> = {
  en: {
    lock_offline: (doorName) => ({
      title: `Lock offline: ${doorName}`,
      body: 'Opening over the internet is unavailable. Check the lock’s power and Wi-Fi.',
    }),
    lock_jammed: (doorName) => ({
      title: `Lock jammed: ${doorName}`,
      body: 'The bolt didn’t release. Check the door, then test the lock from its settings.',
    }),
  },
  'pt-BR': {
    lock_offline: (doorName) => ({
      title: `Fechadura offline: ${doorName}`,
      body: 'A abertura pela internet está indisponível. Verifique a energia e o Wi-Fi da fechadura.',
    }),
    lock_jammed: (doorName) => ({
      title: `Fechadura emperrada: ${doorName}`,
      body: 'A trava não soltou. Verifique a porta e teste a fechadura nas configurações dela.',
    }),
  },
};
