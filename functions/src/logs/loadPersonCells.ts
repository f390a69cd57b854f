import type { ExportRequest, Person } from '@soleira/domain';

import { formatCsvPhone } from './csv';
import { resolvePeople } from './resolvePeople';
import { EXPORT_TEXTS } from './texts';
import type { ServerContext } from '../runtime/context';

type PersonCells = Pick<Person, 'name' | 'phone'>;

/** Returns a lookup of the name and phone cells of each of `userIds`. */
export async function loadPersonCells(
  context: ServerContext,
  { spaceId, locale }: ExportRequest,
  userIds: string[]
): Promise<(userId: string) => PersonCells> {
  const people = await resolvePeople(context, spaceId, userIds);
  const cellsByUserId = new Map(
    people
      .filter(({ phone }) => phone !== '')
      .map(({ userId, name, phone }) => [userId, { name, phone: formatCsvPhone(phone) }])
  );
  const deletedAccountCells = { name: EXPORT_TEXTS[locale].deletedAccount, phone: '' };
  return (userId) => cellsByUserId.get(userId) ?? deletedAccountCells;
}
