import { useNavigation } from '@react-navigation/native';
import { isGrantShareable, type Grant } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { OpeningCard } from './components/OpeningCard';
import { RecentOpenings } from './components/RecentOpenings';
import { LoadStatus } from '../../components/LoadStatus';
import { Page } from '../../components/Page';
import { Button, IconButton, SectionTitle, StatusMessage } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useKey } from '../../hooks/opening/useKeys';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useNow } from '../../hooks/useNow';
import { useOwnMembership } from '../../hooks/useOwnAccess';
import type { ScreenProps } from '../../navigation/types';

function KeyDetail({ grant }: { grant: Grant }) {
  const { t } = useTranslation('keys');
  const navigation = useNavigation();
  const now = useNow();
  const isOnline = useIsOnline();
  const isActiveMember = useOwnMembership(grant.spaceId)?.status === 'active';
  const doorParams = { spaceId: grant.spaceId, doorId: grant.doorId };

  return (
    <Page
      title={grant.doorName}
      headerAction={
        isActiveMember && (
          <IconButton
            icon="people-outline"
            label={t('detail.access')}
            onPress={() => navigation.navigate(ROUTES.DOOR_ACCESS, doorParams)}
          />
        )
      }>
      <OpeningCard grant={grant} now={now} />
      {isActiveMember && isGrantShareable(grant, now) && (
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('detail.share')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate(ROUTES.SHARE_KEY, doorParams)}
        />
      )}
      <SectionTitle title={t('history.title')} />
      <RecentOpenings doorId={grant.doorId} timezone={grant.timezone} />
    </Page>
  );
}

export function KeyDetailScreen({ route }: ScreenProps<typeof ROUTES.KEY_DETAIL>) {
  const { t } = useTranslation('keys');
  const key = useKey(route.params.grantId);

  if (key.data) return <KeyDetail key={key.data.id} grant={key.data} />;
  return (
    <Page>
      {key.data === null ? (
        <StatusMessage
          icon="key-outline"
          title={t('detail.missingTitle')}
          message={t('detail.missingMessage')}
        />
      ) : (
        <LoadStatus state={key} />
      )}
    </Page>
  );
}
