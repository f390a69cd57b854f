import type { User } from '@soleira/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoSourceSheet } from '../../../components/PhotoSourceSheet';
import { Avatar, Button, Card, ConfirmSheet, IconButton } from '../../../components/ui';
import { useProfilePhoto } from '../../../hooks/settings/useProfilePhoto';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { usePhotoUrl } from '../../../hooks/usePhotoUrl';

/** Saves each change at once, independently of the name form. */
export function ProfilePhotoEditor({ user }: { user: User }) {
  const { t } = useTranslation('settings');
  const isOnline = useIsOnline();
  const imageUrl = usePhotoUrl(user.photoUrl, 'thumbnail');
  const [activeSheet, setActiveSheet] = useState<'source' | 'removal' | null>(null);
  const closeSheet = () => setActiveSheet(null);
  const { uploadPhoto, removal } = useProfilePhoto(closeSheet);

  return (
    <>
      <Card className="items-center gap-4 p-5">
        <Avatar name={user.displayName} imageUrl={imageUrl} isLarge />
        <View className="flex-row items-center gap-2">
          <Button
            variant="secondary"
            icon="camera-outline"
            label={t(imageUrl ? 'profile.changePhoto' : 'profile.addPhoto')}
            isDisabled={!isOnline}
            onPress={() => setActiveSheet('source')}
            className="shrink"
          />
          {imageUrl !== null && (
            <IconButton
              icon="trash-outline"
              label={t('profile.removePhoto')}
              isDisabled={!isOnline}
              onPress={() => {
                removal.clearError();
                setActiveSheet('removal');
              }}
            />
          )}
        </View>
      </Card>

      {activeSheet === 'source' && (
        <PhotoSourceSheet title={t('profile.photo')} onPick={uploadPhoto} onClose={closeSheet} />
      )}
      {activeSheet === 'removal' && (
        <ConfirmSheet
          title={t('profile.removePhotoTitle')}
          message={t('profile.removePhotoMessage')}
          confirmButton={{
            variant: 'danger',
            label: t('profile.removePhoto'),
            onPress: removal.run,
            isDisabled: !isOnline,
            isPending: removal.isPending,
          }}
          errorMessage={removal.errorMessage}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
