import type { Locale } from '@soleira/domain';

interface OpeningTexts {
  guestArrivedTitle: string;
}

export const openingTexts: Record<Locale, OpeningTexts> = {
  en: { guestArrivedTitle: 'Your guest arrived' },
  'pt-BR': { guestArrivedTitle: 'Seu convidado chegou' },
};
