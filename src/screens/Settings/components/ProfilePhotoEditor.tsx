import type { User } from '@soleira/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSubmissionSheet } from '../../../components/ConfirmSubmissionSheet';
import { PhotoSourceCard } from '../../../components/PhotoSourceCard';
import { Avatar, Button, Card, IconButton } from '../../../components/ui';
import { useProfilePhoto } from '../../../hooks/settings/useProfilePhoto';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { usePhotoUrl } from '../../../hooks/usePhotoUrl';

/** Saves each change at once, independently of the name form. */
export function ProfilePhotoEditor({ user }: { user: User }) {
  const { t } = useTranslation('settings');
  const isOnline = useIsOnline();
  const imageUrl = usePhotoUrl(user.photoUrl, 'thumbnail');
  const [activePrompt, setActivePrompt] = useState<'source' | 'removal' | null>(null);
  const closePrompt = () => setActivePrompt(null);
  const { uploadPhoto, removal } = useProfilePhoto(closePrompt);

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
            onPress={() => setActivePrompt('source')}
            className="shrink"
          />
          {imageUrl !== null && (
            <IconButton
              icon="trash-outline"
              label={t('profile.removePhoto')}
              isDisabled={!isOnline}
              onPress={() => {
                removal.clearError();
                setActivePrompt('removal');
              }}
            />
          )}
        </View>
      </Card>

      {activePrompt === 'source' && <PhotoSourceCard onPick={uploadPhoto} onClose={closePrompt} />}
      {activePrompt === 'removal' && (
        <ConfirmSubmissionSheet
          title={t('profile.removePhotoTitle')}
          message={t('profile.removePhotoMessage')}
          label={t('profile.removePhoto')}
          submission={removal}
          onClose={closePrompt}
        />
      )}
    </>
  );
}
