import { SpaceOverview } from './components/SpaceOverview';
import { Page } from '../../../components/Page';
import { SpaceSwitcher } from '../../../components/SpaceSwitcher';
import { useManagerMemberships, useSpaceSelection } from '../../../hooks/useOwnAccess';

export function ManagerHomeScreen() {
  const memberships = useManagerMemberships();
  const { membership, selectSpace } = useSpaceSelection(memberships);
  // The navigator removes this screen when the user's last manager role ends.
  if (!membership) return null;

  return (
    <Page
      // Another space starts scrolled to the top, where its lock alerts are.
      key={membership.spaceId}
      title={membership.spaceName}
      headerAction={
        <SpaceSwitcher
          memberships={memberships}
          spaceId={membership.spaceId}
          onChange={selectSpace}
        />
      }>
      <SpaceOverview manager={membership} />
    </Page>
  );
}
