import { useTranslation } from 'react-i18next';

import { RowBanner } from './RowBanner';
import { Badge, ItemRow, type IconName, type Tone } from '../../../components/ui';
import type { PermissionStatus } from '../../../gateways/permission';
import { useAction } from '../../../hooks/useAction';
import { usePermission } from '../../../hooks/usePermission';
import type { PermissionName } from '../../../stores/permissionStore';

const TONES_BY_STATUS: Record<PermissionStatus, Tone> = {
  granted: 'success',
  denied: 'danger',
  undetermined: 'neutral',
};

/** Shows the system's prompt if it was never answered, and the system settings otherwise. */
export function PermissionRow({ name, icon }: { name: PermissionName; icon: IconName }) {
  const { t } = useTranslation('settings');
  const { status, requestPermission, openSettings } = usePermission(name);
  const request = useAction(requestPermission);

  return (
    <>
      <ItemRow
        icon={icon}
        title={t(`permissions.${name}.name`)}
        subtitle={t(`permissions.${name}.purpose`)}
        trailing={
          status && (
            <Badge tone={TONES_BY_STATUS[status]} label={t(`permissions.status.${status}`)} />
          )
        }
        onPress={status === 'undetermined' ? request.run : openSettings}
      />
      <RowBanner tone="danger" message={request.errorMessage} />
    </>
  );
}
