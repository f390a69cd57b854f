import { formatHolderName, type Grant } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { RevocationNotice } from './RevocationNotice';
import { Banner, BottomSheet, Button, Typography } from './ui';
import { useGrant } from '../hooks/sharing/useGrant';
import { useRevocation } from '../hooks/sharing/useRevocation';
import { useIsOnline } from '../hooks/useConnectivity';

interface RevokeGrantSheetProps {
  /** One grant, or those that a meeting guest received together, as before the revocation. */
  grants: [Grant, ...Grant[]];
  onClose: () => void;
}

function selectTextKey(grant: Grant) {
  if (grant.status === 'pending') return 'invitation';
  return grant.isMeetingGuest ? 'meeting' : 'key';
}

/** Asks for confirmation, then stays open to say whether each lock has received the revocation. */
export function RevokeGrantSheet({ grants, onClose }: RevokeGrantSheetProps) {
  const [grant] = grants;
  const { t } = useTranslation(['sharing', 'common']);
  const isOnline = useIsOnline();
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
      {isRevoked && grants.map(({ id }) => <LiveRevocationNotice key={id} grantId={id} />)}
    </BottomSheet>
  );
}

function LiveRevocationNotice({ grantId }: { grantId: string }) {
  const grant = useGrant(grantId).data;
  return grant && <RevocationNotice grant={grant} />;
}
