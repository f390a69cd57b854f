import type { Membership, MembershipStatus } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { Banner, ConfirmSheet, showToast } from '../../../../components/ui';
import { useAccount } from '../../../../context/AccountContext';
import { useMembershipUpdate } from '../../../../hooks/members/useMembershipUpdate';
import { useIsOnline } from '../../../../hooks/useConnectivity';

interface StatusSheetProps {
  membership: Membership;
  /** The status that confirming sets. */
  status: MembershipStatus;
  onClose: () => void;
}

export function StatusSheet({ membership, status, onClose }: StatusSheetProps) {
  const { displayName, spaceKind, userId } = membership;
  const { t } = useTranslation('members');
  const isOnline = useIsOnline();
  const isOwnMembership = useAccount().userId === userId;
  const update = useMembershipUpdate(membership, () => {
    onClose();
    showToast(t(`statusChange.${status}.done`));
  });

  return (
    <ConfirmSheet
      title={t(`statusChange.${status}.title`, { displayName })}
      message={t(`${spaceKind}.statusEffect.${status}`)}
      errorMessage={update.errorMessage}
      confirmButton={{
        label: t(`statusChange.${status}.confirm`),
        variant: status === 'active' ? 'primary' : 'danger',
        isDisabled: !isOnline,
        isPending: update.isPending,
        onPress: () => update.run({ status }),
      }}
      onClose={onClose}>
      {isOwnMembership && <Banner tone="warning" message={t('detail.ownAccessWarning')} />}
    </ConfirmSheet>
  );
}
