import { formatHolderName, type Grant } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { RevocationNotice } from './RevocationNotice';
import { Banner, BottomSheet, Button, Typography } from './ui';
import { useGrant } from '../hooks/sharing/useGrant';
import { useRevocation } from '../hooks/sharing/useRevocation';
import { useIsOnline } from '../hooks/useConnectivity';

interface RevokeGrantSheetProps {
  /** As it was before the revocation. */
  grant: Grant;
  onClose: () => void;
}

function selectTextKey(grant: Grant) {
  if (grant.status === 'pending') return 'invitation';
  return grant.isMeetingGuest ? 'meeting' : 'key';
}

/** Asks for confirmation, then stays open to say whether the lock has received the revocation. */
export function RevokeGrantSheet({ grant, onClose }: RevokeGrantSheetProps) {
  const { t } = useTranslation(['sharing', 'common']);
  const isOnline = useIsOnline();
  const currentGrant = useGrant(grant.id).data;
  const { submission, isRevoked } = useRevocation(grant.id);
  const textKey = `revoke.${selectTextKey(grant)}.${isRevoked ? 'result' : 'question'}` as const;

  const confirmationButtons = (
    <>
      <Banner tone="danger" message={submission.errorMessage} />
      <Button
        variant="danger"
        label={t('revoke.action')}
        isDisabled={!isOnline}
        isPending={submission.isPending}
        onPress={submission.run}
      />
      <Button
        variant="secondary"
        label={t('common:cancel')}
        isDisabled={submission.isPending}
        onPress={onClose}
      />
    </>
  );

  return (
    <BottomSheet
      title={t(`${textKey}.title`)}
      onClose={onClose}
      isPending={submission.isPending}
      footer={
        isRevoked ? <Button label={t('common:done')} onPress={onClose} /> : confirmationButtons
      }>
      <Typography color="secondary">
        {t(`${textKey}.message`, { name: formatHolderName(grant), door: grant.doorName })}
      </Typography>
      {isRevoked && currentGrant && <RevocationNotice grant={currentGrant} />}
    </BottomSheet>
  );
}
