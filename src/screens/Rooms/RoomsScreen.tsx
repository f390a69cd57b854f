import { useTranslation } from 'react-i18next';

import { BalanceButton } from './components/BalanceButton';
import { RoomListPage } from './components/RoomListPage';
import { UnbookableRoomStatus } from './components/UnbookableRoomStatus';
import { Page } from '../../components/Page';
import { SpaceSwitcher } from '../../components/SpaceSwitcher';
import { useCoworkingMemberships, useSpaceSelection } from '../../hooks/useOwnAccess';

export function RoomsScreen() {
  const { t } = useTranslation('rooms');
  const memberships = useCoworkingMemberships();
  const { membership, selectSpace } = useSpaceSelection(memberships);
  // The tab is removed together with the user's last coworking membership.
  if (!membership) return null;

  const headerProps = {
    title: t('title'),
    subtitle: memberships.length > 1 ? membership.spaceName : undefined,
    headerAction: (
      <>
        {membership.usesCredits && <BalanceButton membership={membership} />}
        <SpaceSwitcher
          memberships={memberships}
          spaceId={membership.spaceId}
          onChange={selectSpace}
        />
      </>
    ),
  };

  if (membership.status === 'suspended') {
    return (
      <Page {...headerProps}>
        <UnbookableRoomStatus state={{ status: 'suspended' }} />
      </Page>
    );
  }
  return <RoomListPage key={membership.spaceId} membership={membership} {...headerProps} />;
}
