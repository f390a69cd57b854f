import type { AuditAction } from '@soleira/domain';
import { View } from 'react-native';

import { Card, IconTile, Typography, type IconName } from '../../../../components/ui';

const ACTION_ICONS: Record<AuditAction, IconName> = {
  space_updated: 'options-outline',
  member_added: 'person-add-outline',
  member_updated: 'person-outline',
  members_imported: 'people-outline',
  credits_adjusted: 'wallet-outline',
  allowance_changed: 'wallet-outline',
  door_created: 'enter-outline',
  door_updated: 'enter-outline',
  door_archived: 'archive-outline',
  door_granted: 'key-outline',
  grant_created: 'key-outline',
  grant_updated: 'key-outline',
  grant_revoked: 'close-circle-outline',
  lock_added: 'lock-closed-outline',
  lock_updated: 'lock-closed-outline',
  lock_removed: 'trash-outline',
  lock_setup_started: 'build-outline',
  room_created: 'business-outline',
  room_updated: 'business-outline',
  room_archived: 'archive-outline',
  room_blocked: 'construct-outline',
  room_unblocked: 'construct-outline',
  booking_cancelled: 'calendar-outline',
  announcement_sent: 'megaphone-outline',
  access_log_exported: 'download-outline',
  credit_ledger_exported: 'download-outline',
};

interface AuditEntryRowProps {
  action: AuditAction;
  title: string;
  /** When, and by whom. */
  caption: string;
  details: string[];
}

export function AuditEntryRow({ action, title, caption, details }: AuditEntryRowProps) {
  return (
    <Card accessible className="flex-row gap-3 px-4 py-3.5">
      <IconTile icon={ACTION_ICONS[action]} />
      <View className="flex-1 gap-0.5">
        <Typography variant="caption" color="secondary">
          {caption}
        </Typography>
        <Typography variant="bodyBold">{title}</Typography>
        {details.map((line) => (
          <Typography key={line} variant="caption">
            {line}
          </Typography>
        ))}
      </View>
    </Card>
  );
}
