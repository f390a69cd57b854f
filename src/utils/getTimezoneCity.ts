/** IANA names are ASCII; these are the Brazilian ones whose spelling differs. */
const ACCENTED_CITIES: Record<string, string> = {
  Araguaina: 'Araguaína',
  Belem: 'Belém',
  Cuiaba: 'Cuiabá',
  Eirunepe: 'Eirunepé',
  Maceio: 'Maceió',
  Santarem: 'Santarém',
  Sao_Paulo: 'São Paulo',
};

export function getTimezoneCity(timezone: string): string {
  const city = timezone.slice(timezone.lastIndexOf('/') + 1);
  return ACCENTED_CITIES[city] ?? city.replaceAll('_', ' ');
}
