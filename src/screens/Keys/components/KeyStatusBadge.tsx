import { findNextValidTime, getGrantDenialReason, type Channel, type Grant } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { Badge, type IconName, type Tone } from '../../../components/ui';
import { useChannelForecast, type ChannelForecast } from '../../../hooks/opening/useProximity';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';

const CHANNEL_APPEARANCES: Record<ChannelForecast, { tone: Tone; icon: IconName }> = {
  ble: { tone: 'success', icon: 'bluetooth' },
  internet: { tone: 'navy', icon: 'globe-outline' },
  searching: { tone: 'neutral', icon: 'bluetooth' },
  on_demand: { tone: 'neutral', icon: 'bluetooth' },
  out_of_range: { tone: 'warning', icon: 'walk-outline' },
  unavailable: { tone: 'warning', icon: 'bluetooth' },
};

interface KeyStatusBadgeProps {
  grant: Grant;
  now: number;
  /** The channel of the attempt that is on screen. */
  channel: Channel | undefined;
}

/** The channel in use, or why the key does not work now and when it next does. */
export function KeyStatusBadge({ grant, now, channel }: KeyStatusBadgeProps) {
  const { t } = useTranslation('keys');
  const formatter = useTimeFormatter(grant.timezone);
  const forecast = useChannelForecast(grant);
  const denialReason = channel ? null : getGrantDenialReason(grant, now);

  if (denialReason === 'grant_not_started' || denialReason === 'grant_outside_schedule') {
    const nextValidTime = findNextValidTime(grant, now);
    const label =
      nextValidTime === null
        ? t('badge.grant_expired')
        : t('nextValid', { time: formatter.formatDayAndTime(nextValidTime) });
    return <Badge tone="warning" icon="time-outline" label={label} />;
  }
  if (denialReason)
    return (
      <Badge
        tone={denialReason === 'grant_used' ? 'neutral' : 'warning'}
        label={t(`badge.${denialReason}`)}
      />
    );

  const shownChannel = channel ?? forecast;
  return (
    shownChannel && (
      <Badge {...CHANNEL_APPEARANCES[shownChannel]} label={t(`channel.${shownChannel}`)} />
    )
  );
}
