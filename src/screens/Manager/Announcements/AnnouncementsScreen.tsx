import type { Announcement } from '@soleira/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AnnouncementRow } from './components/AnnouncementRow';
import { ListPage } from '../../../components/Page';
import { BottomSheet, Button, Typography } from '../../../components/ui';
import { ROUTES } from '../../../constants/routes';
import { useAnnouncements } from '../../../hooks/announcements/useAnnouncements';
import { useManagedSpace } from '../../../hooks/manager/useManagedSpace';
import { useIsOnline } from '../../../hooks/useConnectivity';
import type { ScreenProps } from '../../../navigation/types';

export function AnnouncementsScreen({ navigation, route }: ScreenProps<'Announcements'>) {
  const { spaceId } = route.params;
  const { t } = useTranslation('announcements');
  const isOnline = useIsOnline();
  const { spaceName } = useManagedSpace(spaceId);
  const announcements = useAnnouncements(spaceId);
  const [selectedAnnouncement, setSelectedAnnouncement] = useState<Announcement | null>(null);

  return (
    <>
      <ListPage
        title={t('title')}
        subtitle={spaceName}
        list={announcements}
        emptyMessage={{
          icon: 'megaphone-outline',
          title: t('empty.title'),
          message: t('empty.message'),
        }}
        renderItem={(announcement) => (
          <AnnouncementRow
            announcement={announcement}
            onPress={() => setSelectedAnnouncement(announcement)}
          />
        )}
        footer={
          <Button
            icon="create-outline"
            label={t('compose.title')}
            isDisabled={!isOnline}
            onPress={() => navigation.navigate(ROUTES.COMPOSE_ANNOUNCEMENT, { spaceId })}
          />
        }
      />
      {selectedAnnouncement && (
        <BottomSheet
          title={selectedAnnouncement.title}
          onClose={() => setSelectedAnnouncement(null)}>
          <Typography selectable>{selectedAnnouncement.body}</Typography>
        </BottomSheet>
      )}
    </>
  );
}
