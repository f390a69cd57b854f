import type { AccessResult, Channel, CreditEntryKind, Locale } from '@soleira/domain';

const en = {
  yes: 'Yes',
  no: 'No',
  deletedAccount: 'Deleted account',
  headers: {
    time: 'Date and time',
    door: 'Door',
    person: 'Person',
    phone: 'Phone',
    invitedBy: 'Invited by',
    channel: 'Channel',
    result: 'Result',
    confirmed: 'Confirmed by the lock',
    afterRevocation: 'After revocation',
    test: 'Lock test',
    member: 'Member',
    kind: 'Type',
    deltaMinutes: 'Change (minutes)',
    balanceMinutes: 'Balance (minutes)',
    room: 'Room',
    bookingStart: 'Booking start',
    bookingEnd: 'Booking end',
    note: 'Note',
  },
  channels: { ble: 'Bluetooth', internet: 'Internet' } satisfies Record<Channel, string>,
  results: {
    opened: 'Opened',
    denied: 'Denied',
    timeout: 'No answer',
    error: 'Failed',
  } satisfies Record<AccessResult, string>,
  kinds: {
    booking_charge: 'Booking',
    extension_charge: 'Extension',
    refund: 'Refund',
    adjustment: 'Adjustment by the space',
    allowance_granted: 'Monthly allowance',
    allowance_changed: 'Allowance changed',
    allowance_expired: 'Unused allowance expired',
  } satisfies Record<CreditEntryKind, string>,
};

export type ExportTexts = typeof en;

const ptBR: ExportTexts = {
  yes: 'Sim',
  no: 'Não',
  deletedAccount: 'Conta excluída',
  headers: {
    time: 'Data e hora',
    door: 'Porta',
    person: 'Pessoa',
    phone: 'Telefone',
    invitedBy: 'Convite de',
    channel: 'Canal',
    result: 'Resultado',
    confirmed: 'Confirmado pela fechadura',
    afterRevocation: 'Após a revogação',
    test: 'Teste da fechadura',
    member: 'Membro',
    kind: 'Tipo',
    deltaMinutes: 'Variação (minutos)',
    balanceMinutes: 'Saldo (minutos)',
    room: 'Sala',
    bookingStart: 'Início da reserva',
    bookingEnd: 'Fim da reserva',
    note: 'Observação',
  },
  channels: en.channels,
  results: { opened: 'Aberta', denied: 'Negada', timeout: 'Sem resposta', error: 'Falhou' },
  kinds: {
    booking_charge: 'Reserva',
    extension_charge: 'Extensão',
    refund: 'Devolução',
    adjustment: 'Ajuste do espaço',
    allowance_granted: 'Franquia mensal',
    allowance_changed: 'Franquia alterada',
    allowance_expired: 'Franquia não usada venceu',
  },
};

export const EXPORT_TEXTS: Record<Locale, ExportTexts> = { en, 'pt-BR': ptBR };
