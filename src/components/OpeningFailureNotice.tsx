import type { Grant } from '@soleira/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Touchable, Typography, useAnnouncement, type IconName } from './ui';
import { useBluetoothStatus } from '../hooks/opening/useBluetoothStatus';
import { useFailureText } from '../hooks/opening/useFailureText';
import { useReception } from '../hooks/opening/useReception';
import type { OpeningFailure } from '../services/opening/outcome';

interface NoticeActionProps {
  icon: IconName;
  label: string;
  detail?: string;
  onPress: () => void;
}

function NoticeAction({ icon, label, detail, onPress }: NoticeActionProps) {
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityHint={detail}
      onPress={onPress}
      className="min-h-touch flex-row items-center gap-2.5 rounded-tile bg-card px-3.5 py-2">
      <Icon name={icon} size={18} color="navy" />
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-2">
        <Typography variant="label" color="navy">
          {label}
        </Typography>
        {detail ? (
          <Typography variant="caption" color="secondary">
            {detail}
          </Typography>
        ) : null}
      </View>
    </Touchable>
  );
}

/** Why a door did not open, the next step, and the reception's number. */
export function OpeningFailureNotice({ grant, reason }: { grant: Grant; reason: OpeningFailure }) {
  const { t } = useTranslation(['keys', 'common']);
  const { title, hint } = useFailureText(grant, reason);
  const { openSettings } = useBluetoothStatus();
  const reception = useReception(grant.spaceId);
  useAnnouncement(`${title}. ${hint}`);

  return (
    <View className="gap-2 self-stretch rounded-field bg-danger-tint p-3">
      <View accessible className="flex-row gap-2">
        <Icon name="alert-circle" color="danger" />
        <View className="flex-1">
          <Typography variant="bodyBold" color="danger">
            {title}
          </Typography>
          <Typography variant="caption">{hint}</Typography>
        </View>
      </View>
      {(reason === 'bluetooth_denied' || reason === 'location_denied') && (
        <NoticeAction
          icon="settings-outline"
          label={t('common:openSettings')}
          onPress={openSettings}
        />
      )}
      {reception && (
        <NoticeAction
          icon="call-outline"
          label={t(`callReception.${grant.spaceKind}`)}
          detail={reception.formattedPhone}
          onPress={reception.callReception}
        />
      )}
    </View>
  );
}
