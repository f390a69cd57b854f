import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MembershipRow } from './components/MembershipRow';
import { ListPage } from '../../../components/Page';
import { Banner, Button, SearchInput } from '../../../components/ui';
import { ROUTES } from '../../../constants/routes';
import { useManagedSpace } from '../../../hooks/manager/useManagedSpace';
import { useMemberList } from '../../../hooks/members/useMemberList';
import { useIsOnline } from '../../../hooks/useConnectivity';
import type { ScreenProps } from '../../../navigation/types';
import type { MemberFilter } from '../../../services/memberService';
import { FilterChips } from '../components/FilterChips';

const FILTERS: MemberFilter[] = ['current', 'managers', 'suspended', 'removed'];

export function MembersScreen({ route, navigation }: ScreenProps<'Members'>) {
  const { spaceId } = route.params;
  const { t } = useTranslation('members');
  const { spaceKind, spaceName } = useManagedSpace(spaceId);
  const isOnline = useIsOnline();
  const [filter, setFilter] = useState<MemberFilter>('current');
  const [searchText, setSearchText] = useState('');
  const members = useMemberList(spaceId, filter, searchText);
  // The other two filters always include the manager who is looking.
  const emptyFilter = filter === 'removed' ? 'removed' : 'suspended';
  const emptyKey = members.isSearchResult ? 'search' : emptyFilter;

  return (
    <ListPage
      title={t(`${spaceKind}.title`)}
      subtitle={spaceName}
      toolbar={
        <>
          <SearchInput label={t('list.search')} value={searchText} onChange={setSearchText} />
          <FilterChips
            options={FILTERS.map((value) => ({ value, label: t(`list.filter.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      list={members}
      listHeader={members.isTruncated && <Banner tone="navy" message={t('list.truncated')} />}
      renderItem={(membership) => <MembershipRow membership={membership} />}
      emptyMessage={{
        icon: members.isSearchResult ? 'search' : 'people-outline',
        title: t(`list.empty.${emptyKey}.title`),
        message: t(`list.empty.${emptyKey}.message`),
      }}
      footer={
        searchText === '' && (
          <View className="flex-row flex-wrap gap-2">
            <Button
              variant="secondary"
              icon="document-text-outline"
              className="grow"
              label={t('list.import')}
              isDisabled={!isOnline}
              onPress={() => navigation.navigate(ROUTES.IMPORT_MEMBERS, { spaceId })}
            />
            <Button
              icon="person-add-outline"
              className="grow"
              label={t('list.invite')}
              isDisabled={!isOnline}
              onPress={() => navigation.navigate(ROUTES.INVITE_MEMBER, { spaceId })}
            />
          </View>
        )
      }
    />
  );
}
