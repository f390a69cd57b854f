import { isGrantLive, type Grant } from '@soleira/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GrantRow } from './components/GrantRow';
import { GrantTerms } from './components/GrantTerms';
import { ListPage } from '../../components/Page';
import { RevokeGrantSheet } from '../../components/RevokeGrantSheet';
import { Button, IconButton, SegmentedControl } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useDoorGrants } from '../../hooks/sharing/useDoorGrants';
import { useSharePlanner } from '../../hooks/sharing/useSharePlanner';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/types';

const LIST_NAMES = ['current', 'ended'] as const;

export function DoorAccessScreen({ route, navigation }: ScreenProps<'DoorAccess'>) {
  const { spaceId, doorId } = route.params;
  const { t } = useTranslation('sharing');
  const now = useNow();
  const isOnline = useIsOnline();
  const planner = useSharePlanner(spaceId, doorId).data;
  const { isManager, ...lists } = useDoorGrants(spaceId, doorId, now);
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('current');
  const [grantToRevoke, setGrantToRevoke] = useState<Grant | null>(null);
  const role = isManager ? 'manager' : 'member';
  const emptyTextKey = listName === 'ended' ? 'ended' : role;

  function getSectionTitle(grant: Grant): string | undefined {
    if (listName === 'ended') return undefined;
    return t(`access.sections.${isGrantLive(grant, now) ? role : 'recentlyEnded'}`);
  }

  return (
    <>
      <ListPage
        title={t('access.title')}
        subtitle={planner?.door.name}
        headerAction={
          isManager && (
            <IconButton
              icon="person-add-outline"
              label={t('access.addMember')}
              onPress={() => navigation.navigate(ROUTES.MEMBERS, { spaceId })}
            />
          )
        }
        toolbar={
          <SegmentedControl
            isCompact
            label={t('access.title')}
            options={LIST_NAMES.map((value) => ({ value, label: t(`access.lists.${value}`) }))}
            value={listName}
            onChange={setListName}
          />
        }
        list={lists[listName]}
        getSectionTitle={getSectionTitle}
        renderItem={(grant) => (
          <GrantRow grants={[grant]} now={now} onRevoke={() => setGrantToRevoke(grant)}>
            <GrantTerms grant={grant} showsSharer={isManager} />
          </GrantRow>
        )}
        emptyMessage={{
          icon: 'people-outline',
          title: t(`access.empty.${emptyTextKey}.title`),
          message: t(`access.empty.${emptyTextKey}.message`),
        }}
        footer={
          planner?.defaultResult.plan && (
            <Button
              icon="share-outline"
              label={t('share.title')}
              isDisabled={!isOnline}
              onPress={() => navigation.navigate(ROUTES.SHARE_KEY, { spaceId, doorId })}
            />
          )
        }
      />
      {grantToRevoke && (
        <RevokeGrantSheet grants={[grantToRevoke]} onClose={() => setGrantToRevoke(null)} />
      )}
    </>
  );
}
