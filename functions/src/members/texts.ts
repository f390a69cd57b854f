import type { Locale } from '@soleira/domain';

const en = {
  formatInvitation: (spaceName: string) =>
    `${spaceName} added you to Soleira. Install the Soleira app and sign in with this number to get your keys.`,
};

export const memberTexts: Record<Locale, typeof en> = {
  en,
  'pt-BR': {
    formatInvitation: (spaceName) =>
      `${spaceName} liberou seu acesso no Soleira. Instale o app Soleira e entre com este celular para receber suas chaves.`,
  },
};
