import type { NotificationTopic } from '@soleira/domain';

import { IconTile, type IconName, type Tone } from '../../../components/ui';

const APPEARANCES: Record<NotificationTopic, { icon: IconName; tone?: Tone }> = {
  booking_confirmed: { icon: 'calendar-outline' },
  booking_changed: { icon: 'calendar-outline' },
  booking_cancelled: { icon: 'calendar-clear-outline', tone: 'warning' },
  invitation_received: { icon: 'key-outline' },
  key_granted: { icon: 'key-outline' },
  key_changed: { icon: 'time-outline' },
  key_revoked: { icon: 'ban-outline', tone: 'warning' },
  invitation_accepted: { icon: 'person-add-outline' },
  invitation_declined: { icon: 'person-remove-outline' },
  guest_arrived: { icon: 'lock-open-outline' },
  announcement: { icon: 'megaphone-outline' },
  lock_offline: { icon: 'cloud-offline-outline', tone: 'warning' },
  lock_jammed: { icon: 'warning-outline', tone: 'danger' },
};

export function TopicIcon({ topic }: { topic: NotificationTopic }) {
  return <IconTile {...APPEARANCES[topic]} />;
}
