import type { Membership, MembershipStatus } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { ConfirmSubmissionSheet } from '../../../../components/ConfirmSubmissionSheet';
import { Banner } from '../../../../components/ui';
import { useAccount } from '../../../../context/AccountContext';
import { useMembershipUpdate } from '../../../../hooks/members/useMembershipUpdate';
import { showToast } from '../../../../utils/showToast';

interface StatusSheetProps {
  membership: Membership;
  /** The status that confirming sets. */
  status: MembershipStatus;
  onClose: () => void;
}

export function StatusSheet({ membership, status, onClose }: StatusSheetProps) {
  const { displayName, spaceKind, userId } = membership;
  const { t } = useTranslation('members');
  const isOwnMembership = useAccount().userId === userId;
  const update = useMembershipUpdate(membership, () => {
    onClose();
    showToast(t(`statusChange.${status}.done`));
  });

  return (
    <ConfirmSubmissionSheet
      title={t(`statusChange.${status}.title`, { displayName })}
      message={t(`${spaceKind}.statusEffect.${status}`)}
      label={t(`statusChange.${status}.confirm`)}
      variant={status === 'active' ? 'primary' : 'danger'}
      submission={{ ...update, run: () => update.run({ status }) }}
      onClose={onClose}>
      {isOwnMembership && <Banner tone="warning" message={t('detail.ownAccessWarning')} />}
    </ConfirmSubmissionSheet>
  );
}
