import { AUDIT_NAMESPACES, listAuditDetails } from './auditDetails';
import { createI18n } from '../config/i18n';

const OFFICE_HOURS = { startMinute: 8 * 60, endMinute: 20 * 60 };

async function listDetails(action, changes, locale = 'en') {
  const t = (await createI18n(locale)).getFixedT(null, AUDIT_NAMESPACES);
  const context = {
    t,
    locale,
    timezone: 'America/Sao_Paulo',
    rooms: [{ id: 'room-1', name: 'Studio' }],
  };
  return listAuditDetails({ action, changes, targetName: 'Ipê Room' }, context);
}

describe('listAuditDetails', () => {
  it.each([
    ['space_updated', { hasReceptionPhone: false }, 'Phone number removed'],
    ['space_updated', { bookableHours: null }, 'Rooms can be booked at any time'],
    ['member_updated', { role: 'member' }, 'No longer a manager'],
    ['member_updated', { status: 'suspended' }, 'Access suspended'],
    ['member_updated', { usesCredits: false }, 'Books without credits'],
    ['member_updated', { isRenamed: true }, 'Name changed'],
    ['members_imported', { memberCount: 250 }, '250 people added'],
    ['credits_adjusted', { deltaMinutes: -90 }, 'Deducted 1 h 30 min'],
    ['allowance_changed', { monthlyAllowanceMinutes: 0 }, 'No monthly allowance'],
    ['door_updated', { roomId: 'room-1' }, 'Room: Studio'],
    ['door_updated', { roomId: 'room-2' }, 'Linked to a room that is now archived'],
    ['door_updated', { roomId: null }, 'No longer linked to a room'],
    ['door_updated', { allowsSharing: false }, 'Keys can’t be shared'],
    ['grant_updated', { schedule: null }, 'At any time'],
    ['lock_updated', { direction: 'ccw' }, 'Direction: Counterclockwise'],
    ['room_updated', { name: 'Jatobá Room' }, 'New name: Jatobá Room'],
    ['room_updated', { creditsPerHour: 0 }, 'Credits per hour: 0'],
    ['room_updated', { resources: [] }, 'Resources: none'],
    ['room_updated', { photoUrls: ['getPhoto?id=1'] }, 'Photos changed (1 in all)'],
    ['room_archived', { reason: '{{name}} $t(back)' }, 'Reason: {{name}} $t(back)'],
  ])('describes %s with %j as "%s"', async (action, changes, expected) => {
    expect(await listDetails(action, changes)).toEqual([expected]);
  });

  it('omits the default values of a new member', async () => {
    const changes = { role: 'member', usesCredits: false, doorIds: [], monthlyAllowanceMinutes: 0 };

    expect(await listDetails('member_added', changes)).toEqual([]);
  });

  it('groups the weekdays that have equal hours', async () => {
    const bookableHours = [
      { weekday: 1, ...OFFICE_HOURS },
      { weekday: 2, ...OFFICE_HOURS },
      { weekday: 6, ...OFFICE_HOURS, endMinute: 12 * 60 },
    ];

    expect(await listDetails('space_updated', { bookableHours }, 'pt-BR')).toEqual([
      'Horários de reserva:',
      'Seg, Ter, 08:00 – 20:00',
      'Sáb, 08:00 – 12:00',
    ]);
  });
});
