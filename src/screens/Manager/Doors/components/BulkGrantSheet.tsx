import type { Door } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { ConfirmSubmissionSheet } from '../../../../components/ConfirmSubmissionSheet';
import { Banner } from '../../../../components/ui';
import { useBulkGrant } from '../../../../hooks/doors/useBulkGrant';
import { useManagedSpace } from '../../../../hooks/manager/useManagedSpace';
import { showToast } from '../../../../utils/showToast';

export function BulkGrantSheet({ door, onClose }: { door: Door; onClose: () => void }) {
  const { t } = useTranslation('doors');
  const { spaceKind } = useManagedSpace(door.spaceId);
  const submission = useBulkGrant(door.id, (count) => {
    onClose();
    showToast(t('bulkGrant.done', { count }));
  });

  return (
    <ConfirmSubmissionSheet
      title={t('bulkGrant.title', { name: door.name })}
      message={t(`bulkGrant.message.${spaceKind}`)}
      label={t('bulkGrant.confirm')}
      variant="primary"
      submission={submission}
      onClose={onClose}>
      {door.roomId !== null && <Banner tone="warning" message={t('bulkGrant.roomWarning')} />}
      <Banner tone="warning" message={t('bulkGrant.warning')} />
    </ConfirmSubmissionSheet>
  );
}
