import { formatHolderName, formatPhone, isGrantLive, type Grant } from '@soleira/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GrantStatusBadge } from './GrantStatusBadge';
import { RevocationNotice } from '../../../components/RevocationNotice';
import { Avatar, Card, IconButton, SwipeableRow, Typography } from '../../../components/ui';
import { useIsOnline } from '../../../hooks/useConnectivity';

interface GrantRowProps {
  /** One grant, or those that a meeting guest received together. */
  grants: [Grant, ...Grant[]];
  now: number;
  onRevoke: () => void;
  /** Shown under the holder's name and number. */
  children?: ReactNode;
}

export function GrantRow({ grants, now, onRevoke, children }: GrantRowProps) {
  const [grant] = grants;
  const { t } = useTranslation('sharing');
  const isOnline = useIsOnline();
  const isLive = isGrantLive(grant, now);
  const name = formatHolderName(grant) || t('access.deletedAccount');

  return (
    <SwipeableRow
      actionIcon="trash-outline"
      actionLabel={t('revoke.action')}
      isEnabled={isLive && isOnline}
      onSwipe={onRevoke}>
      <Card className="gap-3 px-4 py-3.5">
        <View className="flex-row gap-3">
          <Avatar name={grant.holderName} />
          <View accessible className="flex-1">
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pb-1">
              <Typography variant="bodyBold" className="shrink">
                {name}
              </Typography>
              <GrantStatusBadge grant={grant} now={now} />
            </View>
            {grant.holderName !== '' && (
              <Typography variant="caption" color="secondary">
                {formatPhone(grant.inviteePhone)}
              </Typography>
            )}
            {children}
          </View>
          {isLive && (
            <IconButton
              icon="trash-outline"
              label={t('revoke.actionForHolder', { name })}
              isDisabled={!isOnline}
              onPress={onRevoke}
            />
          )}
        </View>
        {grants
          .filter(({ status }) => status === 'revoked')
          .map((revokedGrant) => (
            <RevocationNotice key={revokedGrant.id} grant={revokedGrant} />
          ))}
      </Card>
    </SwipeableRow>
  );
}
