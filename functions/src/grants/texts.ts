import type { Locale } from '@soleira/domain';

interface InvitationNames {
  sharerName: string;
  /** The door, or the room of a meeting. */
  subjectName: string;
  spaceName: string;
}

const en = {
  keyInvitationTitle: 'You were sent a key',
  meetingInvitationTitle: 'You’re invited to a meeting',
  acceptedTitle: 'Your guest accepted',
  declinedTitle: 'Your guest declined',
  grantedTitle: 'You have a new key',
  rescheduledTitle: 'Your key’s hours changed',
  revokedTitle: 'Your key was revoked',
  withdrawnTitle: 'An invitation was withdrawn',
  formatKeySms: ({ sharerName, subjectName, spaceName }: InvitationNames) =>
    `Soleira: ${sharerName} sent you a key to ${subjectName} (${spaceName}). To accept, sign in to the Soleira app with this number.`,
  formatMeetingSms: ({ sharerName, subjectName, spaceName }: InvitationNames, start: string) =>
    `Soleira: ${sharerName} invited you to a meeting on ${start}, in ${subjectName} (${spaceName}). To get your key, sign in to the Soleira app with this number.`,
};

type GrantTexts = typeof en;
export type GrantTitleKey = Extract<keyof GrantTexts, `${string}Title`>;

export const grantTexts: Record<Locale, GrantTexts> = {
  en,
  'pt-BR': {
    keyInvitationTitle: 'Você recebeu uma chave',
    meetingInvitationTitle: 'Convite para uma reunião',
    acceptedTitle: 'Seu convidado aceitou',
    declinedTitle: 'Seu convidado recusou',
    grantedTitle: 'Você tem uma chave nova',
    rescheduledTitle: 'Os horários da sua chave mudaram',
    revokedTitle: 'Sua chave foi revogada',
    withdrawnTitle: 'Um convite foi cancelado',
    formatKeySms: ({ sharerName, subjectName, spaceName }) =>
      `Soleira: ${sharerName} enviou uma chave para você: ${subjectName} (${spaceName}). Para aceitar, entre no app Soleira com este número.`,
    formatMeetingSms: ({ sharerName, subjectName, spaceName }, start) =>
      `Soleira: ${sharerName} convidou você para uma reunião: ${start}, ${subjectName} (${spaceName}). Para receber sua chave, entre no app Soleira com este número.`,
  },
};
