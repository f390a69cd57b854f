import {
  formatDuration,
  groupItems,
  type AuditEntry,
  type BookableDay,
  type Room,
  type TimeFormatOptions,
  type WeeklySchedule,
} from '@soleira/domain';
import type { TFunction } from 'i18next';

import { formatSchedule } from './formatSchedule';
import { formatLongInterval } from './timeRanges';

export const AUDIT_NAMESPACES = ['logs', 'common', 'locks'] as const;

interface AuditTextContext extends TimeFormatOptions {
  t: TFunction<typeof AUDIT_NAMESPACES>;
  rooms: Room[];
}

/** A falsy line stands for a value that the entry does not have. */
type Lines = (string | false | undefined)[];

/** One line for each value that `entry` records, in the user's words. */
export function listAuditDetails(entry: AuditEntry, context: AuditTextContext): string[] {
  const describers = [
    describeSpace,
    describeMember,
    describeCredits,
    describeDoor,
    describeLock,
    describeRoom,
    describeCommonValues,
  ];
  return describers
    .flatMap((describeValues) => describeValues(entry, context))
    .flatMap((line) => line || []);
}

function describeSchedule(schedule: WeeklySchedule, { t }: AuditTextContext): string {
  return formatSchedule(schedule, t('common:time.weekdays', { returnObjects: true }));
}

function describeBookableHours(days: BookableDay[] | null, context: AuditTextContext): Lines {
  if (days === null) return [context.t('details.bookableAnyTime')];
  const groups = groupItems(days, ({ startMinute, endMinute }) => `${startMinute}-${endMinute}`);
  const schedules = [...groups.values()].map((group) => ({
    ...group[0],
    weekdays: group.map(({ weekday }) => weekday),
  }));
  return [
    context.t('details.bookableHours'),
    ...schedules.map((schedule) => describeSchedule(schedule, context)),
  ];
}

function describeSpace({ changes }: AuditEntry, context: AuditTextContext): Lines {
  const { bookableHours, hasReceptionPhone } = changes;
  return [
    hasReceptionPhone !== undefined && context.t(`details.hasReceptionPhone.${hasReceptionPhone}`),
    ...(bookableHours === undefined ? [] : describeBookableHours(bookableHours, context)),
  ];
}

function describeMember({ action, changes }: AuditEntry, { t }: AuditTextContext): Lines {
  const { memberCount, role, status, isRenamed, usesCredits, doorIds = [] } = changes;
  // An addition records every field, and its defaults are not worth a line.
  const isUpdate = action === 'member_updated';
  return [
    memberCount !== undefined && t('details.memberCount', { count: memberCount }),
    status && t(`details.status.${status}`),
    role && (isUpdate || role === 'manager') && t(`details.role.${role}`),
    isRenamed && t('details.renamed'),
    doorIds.length > 0 && t('details.doorCount', { count: doorIds.length }),
    usesCredits !== undefined &&
      (isUpdate || usesCredits) &&
      t(`details.usesCredits.${usesCredits}`),
  ];
}

function describeCredits({ action, changes }: AuditEntry, { t }: AuditTextContext): Lines {
  const { monthlyAllowanceMinutes = 0, deltaMinutes = 0, note } = changes;
  return [
    monthlyAllowanceMinutes > 0 &&
      t('details.allowance', { amount: formatDuration(monthlyAllowanceMinutes) }),
    monthlyAllowanceMinutes === 0 && action === 'allowance_changed' && t('details.noAllowance'),
    deltaMinutes > 0 && t('details.creditsAdded', { amount: formatDuration(deltaMinutes) }),
    deltaMinutes < 0 && t('details.creditsDeducted', { amount: formatDuration(-deltaMinutes) }),
    note && t('details.note', { note }),
  ];
}

function describeDoor({ action, changes }: AuditEntry, { t, rooms }: AuditTextContext): Lines {
  const { roomId, isEntrance, allowsSharing, allowsGuestInternetOpening: allowsInternet } = changes;
  const isUpdate = action === 'door_updated';
  const room = rooms.find(({ id }) => id === roomId);
  return [
    roomId === null && isUpdate && t('details.noRoom'),
    typeof roomId === 'string' &&
      (room ? t('details.room', { name: room.name }) : t('details.archivedRoom')),
    isEntrance !== undefined && (isUpdate || isEntrance) && t(`details.isEntrance.${isEntrance}`),
    allowsSharing !== undefined && t(`details.allowsSharing.${allowsSharing}`),
    allowsInternet !== undefined && t(`details.allowsInternet.${allowsInternet}`),
  ];
}

function describeLock({ changes }: AuditEntry, { t }: AuditTextContext): Lines {
  const { serial, pulseMs, direction, standbyLight } = changes;
  return [
    serial && t('details.serial', { serial }),
    pulseMs !== undefined && t('details.pulse', { pulseMs }),
    direction && t('details.direction', { value: t(`locks:direction.${direction}`) }),
    standbyLight && t('details.standbyLight', { value: t(`locks:standbyLight.${standbyLight}`) }),
  ];
}

function describeRoom({ changes }: AuditEntry, { t }: AuditTextContext): Lines {
  const { capacity, creditsPerHour, resources, photoUrls } = changes;
  return [
    capacity !== undefined && t('details.capacity', { capacity }),
    creditsPerHour !== undefined && t('details.rate', { creditsPerHour }),
    resources && t('details.resources', { names: resources.join(', ') || t('details.none') }),
    photoUrls && t('details.photos', { photoCount: photoUrls.length }),
  ];
}

function describeCommonValues(
  { changes, targetName }: AuditEntry,
  context: AuditTextContext
): Lines {
  const { t } = context;
  const { name, schedule, startsAt, endsAt, reason } = changes;
  return [
    name && name !== targetName && t('details.name', { name }),
    schedule === null ? t('details.noSchedule') : schedule && describeSchedule(schedule, context),
    startsAt !== undefined &&
      endsAt !== undefined &&
      formatLongInterval({ startsAt, endsAt }, context),
    reason && t('details.reason', { reason }),
  ];
}
