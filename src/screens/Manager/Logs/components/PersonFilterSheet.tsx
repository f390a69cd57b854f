import { FlashList } from '@shopify/flash-list';
import { formatPhone, matchesSearchText } from '@soleira/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LoadStatus } from '../../../../components/LoadStatus';
import { BottomSheet, ChoiceRow, SearchInput, StatusMessage } from '../../../../components/ui';
import type { People } from '../../../../hooks/manager/usePeople';
import { useMemberList } from '../../../../hooks/members/useMemberList';
import { joinCaption } from '../../../../utils/text';

interface PersonOption {
  userId: string | null;
  title: string;
  subtitle?: string;
}

interface PersonFilterSheetProps {
  spaceId: string;
  selectedUserId: string | null;
  /** Guests have no membership to search, so the sheet offers those of the loaded events. */
  guestIds: string[];
  people: People;
  onChange: (userId: string | null) => void;
  onClose: () => void;
}

export function PersonFilterSheet({
  spaceId,
  selectedUserId,
  guestIds,
  people,
  onChange,
  onClose,
}: PersonFilterSheetProps) {
  const { t } = useTranslation('logs');
  const [searchText, setSearchText] = useState('');
  const members = useMemberList(spaceId, 'current', searchText);

  const memberOptions = (members.data ?? []).map(({ userId, displayName, phone }) => ({
    userId,
    title: displayName,
    subtitle: formatPhone(phone),
  }));
  const guestOptions = guestIds
    .filter((userId) => !memberOptions.some((member) => member.userId === userId))
    .map((userId) => ({
      userId,
      title: people.getName(userId),
      subtitle: joinCaption(t('filters.guest'), people.getPhone(userId)),
    }))
    .filter(({ title }) => matchesSearchText(title, searchText));
  const options: PersonOption[] = [
    ...(searchText === '' ? [{ userId: null, title: t('filters.everyone') }] : []),
    ...guestOptions,
    ...memberOptions,
  ];

  function selectPerson(userId: string | null) {
    onClose();
    onChange(userId);
  }

  return (
    <BottomSheet title={t('filters.person')} onClose={onClose} hasOwnScrolling>
      <SearchInput label={t('filters.search')} value={searchText} onChange={setSearchText} />
      <View className="-mx-4 flex-1">
        <FlashList
          data={options}
          keyExtractor={({ userId }) => String(userId)}
          renderItem={({ item: { userId, ...texts } }) => (
            <ChoiceRow
              {...texts}
              role="radio"
              isChecked={userId === selectedUserId}
              onPress={() => selectPerson(userId)}
            />
          )}
          ListEmptyComponent={
            members.data && (
              <StatusMessage
                icon="search"
                title={t('filters.noPerson.title')}
                message={t('filters.noPerson.message')}
              />
            )
          }
          ListFooterComponent={members.data ? null : <LoadStatus state={members} />}
          onEndReached={members.loadMore}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      </View>
    </BottomSheet>
  );
}
