import { findNextValidTime, getGrantDenialReason, type Grant } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { Badge, Card, ItemRow, type IconName } from '../../../components/ui';
import { useIsDoorNearby } from '../../../hooks/opening/useProximity';
import { useGrantLabels } from '../../../hooks/useGrantLabels';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import { joinCaption } from '../../../utils/text';

interface KeyRowProps {
  grant: Grant;
  now: number;
  onPress: () => void;
}

function getKeyIcon({ bookingId, spaceKind }: Grant): IconName {
  if (bookingId !== null) return 'calendar-outline';
  return spaceKind === 'residential' ? 'home-outline' : 'key-outline';
}

export function KeyRow({ grant, now, onPress }: KeyRowProps) {
  const { t } = useTranslation('keys');
  const labels = useGrantLabels(grant);
  const formatter = useTimeFormatter(grant.timezone);
  const isNearby = useIsDoorNearby(grant.doorId);
  const denialReason = getGrantDenialReason(grant, now);
  const nextValidTime =
    denialReason === 'grant_outside_schedule' ? findNextValidTime(grant, now) : null;
  const validity =
    nextValidTime === null
      ? labels.validity
      : t('nextValid', { time: formatter.formatDayAndTime(nextValidTime) });

  function renderBadge() {
    if (denialReason === 'grant_used') return <Badge label={t('badge.grant_used')} />;
    if (denialReason === 'membership_suspended')
      return <Badge tone="warning" label={t('badge.membership_suspended')} />;
    return isNearby ? (
      <Badge tone="success" icon="bluetooth" label={t('badge.nearby')} />
    ) : undefined;
  }

  return (
    <Card>
      <ItemRow
        icon={getKeyIcon(grant)}
        title={grant.doorName}
        subtitle={joinCaption(labels.type, denialReason !== 'grant_used' && validity)}
        trailing={renderBadge()}
        onPress={onPress}
      />
    </Card>
  );
}
