import type { AuditEntry } from '@soleira/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../context/RuntimeContext';
import { buildAuditEntriesQuery } from '../../services/logService';
import { AUDIT_NAMESPACES, listAuditDetails } from '../../utils/auditDetails';
import { usePeople } from '../manager/usePeople';
import { useLocale } from '../useLocale';
import { usePagedList } from '../usePagedList';
import { useRooms } from '../useSpaceData';

export function useChangeLog(spaceId: string, timezone: string) {
  const { t } = useTranslation(AUDIT_NAMESPACES);
  const locale = useLocale();
  const rooms = useRooms(spaceId).data ?? [];
  const entries = usePagedList(buildAuditEntriesQuery(useRuntime().firestore, spaceId));
  const userIds = useMemo(
    () =>
      entries.data?.flatMap(({ actorId, targetUserId }) => [actorId, targetUserId ?? actorId]) ??
      [],
    [entries.data]
  );
  const people = usePeople(spaceId, userIds);

  function describeEntry(entry: AuditEntry) {
    const person = entry.targetUserId ? people.getName(entry.targetUserId) : '';
    return {
      title: t(`actions.${entry.action}`, { target: entry.targetName, person }),
      details: listAuditDetails(entry, { t, locale, timezone, rooms }),
    };
  }

  return { entries, people, describeEntry };
}
