import type { Locale } from '@soleira/domain';

const en = {
  confirmedTitle: 'Booking confirmed',
  extendedTitle: 'Booking extended',
  cancelledTitle: 'Booking cancelled',
  cancelledByManagerTitle: 'Booking cancelled by your space',
  guestTitles: {
    extended: 'Meeting extended',
    ended: 'Meeting ended early',
    cancelled: 'Meeting cancelled',
  },
  guestDetails: {
    extended: 'Your key now works for longer.',
    ended: 'Your key no longer works.',
    cancelled: 'Your key no longer works.',
  },
  formatWeeklyTitle: (bookingCount: number) => `${bookingCount} weekly bookings confirmed`,
  formatOtherDates: (dates: string) => `Also on ${dates}`,
  formatRefund: (duration: string) => `${duration} of credit refunded.`,
  formatReason: (reason: string) => `Reason: ${reason}`,
};

export type BookingTexts = typeof en;

export const bookingTexts: Record<Locale, BookingTexts> = {
  en,
  'pt-BR': {
    confirmedTitle: 'Reserva confirmada',
    extendedTitle: 'Reserva estendida',
    cancelledTitle: 'Reserva cancelada',
    cancelledByManagerTitle: 'Reserva cancelada pelo seu espaço',
    guestTitles: {
      extended: 'Reunião estendida',
      ended: 'Reunião encerrada mais cedo',
      cancelled: 'Reunião cancelada',
    },
    guestDetails: {
      extended: 'Sua chave agora vale por mais tempo.',
      ended: 'Sua chave não funciona mais.',
      cancelled: 'Sua chave não funciona mais.',
    },
    formatWeeklyTitle: (bookingCount) => `${bookingCount} reservas semanais confirmadas`,
    formatOtherDates: (dates) => `Também em ${dates}`,
    formatRefund: (duration) => `Crédito devolvido: ${duration}.`,
    formatReason: (reason) => `Motivo: ${reason}`,
  },
};
