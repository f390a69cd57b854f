import { buildMemberGrant, buildMembership } from '@soleira/domain';

/** Parses a wall-clock time in São Paulo, such as `2027-03-02T10:00`. */
export function parseSaoPauloTime(localTime) {
  return Date.parse(`${localTime}-03:00`);
}

export function buildTestSpace(fields = {}) {
  return {
    id: 'space-1',
    name: 'Casa Paulista',
    kind: 'coworking',
    timezone: 'America/Sao_Paulo',
    bookableHours: null,
    receptionPhone: null,
    createdAt: 0,
    ...fields,
  };
}

export function buildTestMembership(fields = {}) {
  return buildMembership(buildTestSpace(), {
    userId: 'user-1',
    role: 'member',
    displayName: 'Ana Souza',
    phone: '+5511987654321',
    usesCredits: false,
    createdAt: 0,
    ...fields,
  });
}

export function buildTestGrant(fields = {}) {
  const door = { id: 'door-1', name: 'Main entrance' };
  return buildMemberGrant(buildTestMembership(), door, {
    id: 'grant-1',
    createdBy: 'manager-1',
    createdAt: 0,
    ...fields,
  });
}
