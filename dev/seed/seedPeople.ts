import type { Space } from '@soleira/domain';

import type { ServerContext } from '../../functions/src/runtime/context';
import { insertMember, insertMembership, insertUser } from '../fixtures/documents';
import type { TestLogin } from '../server/api';

const OTHER_MEMBER_NAMES = [
  'Beatriz Nogueira',
  'Caio Albuquerque',
  'Érica Tanaka',
  'João Pedro Figueiredo',
  'Maria Eduarda de Vasconcelos Cavalcanti Albuquerque',
  'Thiago Martins',
];

export type SeededPeople = Awaited<ReturnType<typeof seedPeople>>;

export async function seedPeople(
  context: ServerContext,
  spaces: { coworking: Space; residential: Space },
  getPhone: (loginNumber: number) => string
) {
  const { coworking, residential } = spaces;
  const manager = await insertMember(context, coworking, {
    displayName: 'Marina Costa',
    phone: getPhone(1),
    role: 'manager',
  });
  const member = await insertMember(context, coworking, {
    displayName: 'Ana Souza',
    phone: getPhone(2),
    usesCredits: true,
  });

  return {
    manager,
    member,
    lowCreditMember: await insertMember(context, coworking, {
      displayName: 'Bruno Lima',
      phone: getPhone(3),
      usesCredits: true,
    }),
    guest: await insertUser(context, { displayName: 'Gabriel Rocha', phone: getPhone(4) }),
    userWithoutAccess: await insertUser(context, { displayName: 'Nina Prado', phone: getPhone(5) }),
    residentialManager: await insertMembership(context, residential, manager, { role: 'manager' }),
    resident: await insertMembership(context, residential, member),
    otherMembers: await Promise.all(
      OTHER_MEMBER_NAMES.map((displayName, index) =>
        insertMember(context, coworking, { displayName, phone: getPhone(10 + index) })
      )
    ),
  };
}

export function listTestLogins(people: SeededPeople): TestLogin[] {
  return [
    { phone: people.manager.phone, description: 'Manager of both spaces' },
    { phone: people.member.phone, description: 'Member with credits, and a resident' },
    { phone: people.lowCreditMember.phone, description: 'Member with 60 minutes' },
    { phone: people.guest.phone, description: 'Guest with a key and an invitation' },
    { phone: people.userWithoutAccess.phone, description: 'No access' },
  ];
}
