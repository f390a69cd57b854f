import { useNavigation } from '@react-navigation/native';
import { getEffectiveStatus, matchesSearchText } from '@soleira/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { KeyRow } from './components/KeyRow';
import { ProximityPanel } from './components/ProximityPanel';
import { ListPage } from '../../components/Page';
import { Banner, IconButton, SearchInput } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useKeyList } from '../../hooks/opening/useKeys';
import { useNow } from '../../hooks/useNow';
import { useOwnGrants } from '../../hooks/useOwnAccess';

const MIN_SEARCHABLE_KEY_COUNT = 7;

export function KeysScreen() {
  const { t } = useTranslation('keys');
  const navigation = useNavigation();
  const now = useNow();
  const keyList = useKeyList(now);
  const hasInvitation = useOwnGrants().data?.some(
    (grant) => getEffectiveStatus(grant, now) === 'pending'
  );
  const [searchText, setSearchText] = useState<string | null>(null);

  const keys = keyList.data ?? [];
  const isSearching = searchText !== null;
  const matchingKeys = searchText
    ? keys.filter((key) => matchesSearchText(`${key.doorName} ${key.spaceName}`, searchText))
    : keyList.data;

  return (
    <ListPage
      title={t('title')}
      headerAction={
        (isSearching || keys.length >= MIN_SEARCHABLE_KEY_COUNT) && (
          <IconButton
            icon={isSearching ? 'close' : 'search'}
            label={t(isSearching ? 'search.close' : 'search.label')}
            onPress={() => setSearchText(isSearching ? null : '')}
          />
        )
      }
      toolbar={
        isSearching && (
          <SearchInput
            autoFocus
            label={t('search.label')}
            value={searchText}
            onChange={setSearchText}
          />
        )
      }
      listHeader={
        !isSearching && (
          <>
            {keys.length > 0 && <ProximityPanel keys={keys} now={now} />}
            {hasInvitation && (
              <Banner
                tone="navy"
                icon="mail-unread-outline"
                message={t('invitationWaiting')}
                onPress={() => navigation.navigate(ROUTES.TABS, { screen: ROUTES.INBOX })}
              />
            )}
          </>
        )
      }
      list={{ ...keyList, data: matchingKeys }}
      getSectionTitle={(grant) => grant.spaceName}
      renderItem={(grant) => (
        <KeyRow
          grant={grant}
          now={now}
          onPress={() => navigation.navigate(ROUTES.KEY_DETAIL, { grantId: grant.id })}
        />
      )}
      emptyMessage={
        searchText
          ? { icon: 'search', title: t('search.emptyTitle'), message: t('search.emptyMessage') }
          : { icon: 'key-outline', title: t('empty.title'), message: t('empty.message') }
      }
    />
  );
}
