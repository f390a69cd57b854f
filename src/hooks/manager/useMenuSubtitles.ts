import type { Membership, SpaceSummary } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { joinCaption } from '../../utils/text';
import { useLockAlerts } from '../locks/useLockAlerts';
import { useLocks } from '../locks/useLocks';
import { useDoors, useRooms } from '../useSpaceData';
import { useTimeFormatter } from '../useTimeFormatter';

/** Keeps a row's height while its figure loads. */
const LOADING_SUBTITLE = '…';

/** The subtitles of the manager home's rows that depend on the space's data. */
export function useMenuSubtitles(manager: Membership, summary: SpaceSummary | undefined) {
  const { t } = useTranslation('manager');
  const { formatDayAndTime } = useTimeFormatter(manager.timezone);
  const locks = useLocks(manager.spaceId).data;
  const doors = useDoors(manager.spaceId).data;
  const rooms = useRooms(manager.spaceId).data;
  const offlineCount = useLockAlerts(manager).filter(({ issue }) => issue === 'offline').length;

  function describeItems(kind: 'locks' | 'doors' | 'rooms', items: unknown[] | undefined): string {
    if (!items) return LOADING_SUBTITLE;
    return items.length === 0
      ? t(`firstStep.${kind}`)
      : t(`count.${kind}`, { count: items.length });
  }

  function describeMembers({ activeMemberCount, suspendedMemberCount }: SpaceSummary): string {
    const hasOnlyManager = activeMemberCount + suspendedMemberCount === 1;
    if (hasOnlyManager) return t('firstStep.members');
    return joinCaption(
      t('count.active', { count: activeMemberCount }),
      suspendedMemberCount > 0 && t('count.suspended', { count: suspendedMemberCount })
    );
  }

  function describeAnnouncements({ lastAnnouncementAt }: SpaceSummary): string {
    return lastAnnouncementAt === null
      ? t('firstStep.announcements')
      : t('subtitle.announcements', { time: formatDayAndTime(lastAnnouncementAt) });
  }

  return {
    members: summary ? describeMembers(summary) : LOADING_SUBTITLE,
    locks: joinCaption(
      describeItems('locks', locks),
      offlineCount > 0 && t('count.offline', { offlineCount })
    ),
    doors: describeItems('doors', doors),
    rooms: describeItems('rooms', rooms),
    announcements: summary ? describeAnnouncements(summary) : LOADING_SUBTITLE,
  };
}
