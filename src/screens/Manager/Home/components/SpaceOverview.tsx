import { useNavigation } from '@react-navigation/native';
import type { Membership } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { LockAlerts } from './LockAlerts';
import { TodayFigures } from './TodayFigures';
import { ItemRow, RowGroup, SectionTitle } from '../../../../components/ui';
import { ROUTES } from '../../../../constants/routes';
import { useMenuSubtitles } from '../../../../hooks/manager/useMenuSubtitles';
import { useSpaceSummary } from '../../../../hooks/manager/useSpaceSummary';

export function SpaceOverview({ manager }: { manager: Membership }) {
  const { t } = useTranslation('manager');
  const { navigate } = useNavigation();
  const { spaceId, spaceKind } = manager;
  const summary = useSpaceSummary(spaceId);
  const subtitles = useMenuSubtitles(manager, summary.data);

  return (
    <>
      <TodayFigures summary={summary} spaceKind={spaceKind} />
      <LockAlerts manager={manager} />
      <RowGroup>
        <ItemRow
          icon="people-outline"
          title={t(`rows.members.${spaceKind}`)}
          subtitle={subtitles.members}
          onPress={() => navigate(ROUTES.MEMBERS, { spaceId })}
        />
        <ItemRow
          icon="lock-closed-outline"
          title={t('rows.locks')}
          subtitle={subtitles.locks}
          onPress={() => navigate(ROUTES.LOCKS, { spaceId })}
        />
        <ItemRow
          icon="enter-outline"
          title={t('rows.doors')}
          subtitle={subtitles.doors}
          onPress={() => navigate(ROUTES.DOORS, { spaceId })}
        />
        {spaceKind === 'coworking' && (
          <ItemRow
            icon="business-outline"
            title={t('rows.rooms')}
            subtitle={subtitles.rooms}
            onPress={() => navigate(ROUTES.MANAGED_ROOMS, { spaceId })}
          />
        )}
        {spaceKind === 'coworking' && (
          <ItemRow
            icon="calendar-outline"
            title={t('rows.bookings')}
            subtitle={t('subtitle.bookings')}
            onPress={() => navigate(ROUTES.AGENDA, { spaceId })}
          />
        )}
        <ItemRow
          icon="megaphone-outline"
          title={t('rows.announcements')}
          subtitle={subtitles.announcements}
          onPress={() => navigate(ROUTES.ANNOUNCEMENTS, { spaceId })}
        />
        <ItemRow
          icon="options-outline"
          title={t(`rows.rules.${spaceKind}`)}
          subtitle={t(`subtitle.rules.${spaceKind}`)}
          onPress={() => navigate(ROUTES.SPACE_RULES, { spaceId })}
        />
      </RowGroup>

      <SectionTitle title={t('history')} />
      <RowGroup>
        <ItemRow
          icon="list-outline"
          title={t('rows.accessLog')}
          subtitle={t('subtitle.accessLog')}
          onPress={() => navigate(ROUTES.ACCESS_LOG, { spaceId })}
        />
        <ItemRow
          icon="time-outline"
          title={t('rows.changeLog')}
          subtitle={t('subtitle.changeLog')}
          onPress={() => navigate(ROUTES.CHANGE_LOG, { spaceId })}
        />
        <ItemRow
          icon="download-outline"
          title={t('rows.exports')}
          subtitle={t(`subtitle.exports.${spaceKind}`)}
          onPress={() => navigate(ROUTES.EXPORTS, { spaceId })}
        />
      </RowGroup>
    </>
  );
}
