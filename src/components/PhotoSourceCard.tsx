import type { PhotoUpload } from '@soleira/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, Card, ItemRow, Spinner } from './ui';
import { usePhotoPicker } from '../hooks/photos/usePhotoPicker';

interface PhotoSourceCardProps {
  /** The card closes once this resolves, and shows the error if it rejects. */
  onPick: (photo: PhotoUpload) => Promise<unknown> | void;
  onClose: () => void;
}

/**
 * Takes a photo or picks one from the library, and resizes it for upload. It is not a sheet: iOS
 * returns the photo while its picker is still closing, and cannot dismiss a modal until it has.
 */
export function PhotoSourceCard({ onPick, onClose }: PhotoSourceCardProps) {
  const { t } = useTranslation(['settings', 'common']);
  const { picking, needsCameraPermission, openSettings } = usePhotoPicker(async (photo) => {
    await onPick(photo);
    onClose();
  });

  return (
    <Card>
      <ItemRow
        icon="camera-outline"
        title={t('photoSource.camera')}
        subtitle={t('photoSource.cameraHint')}
        isDisabled={picking.isPending}
        onPress={() => picking.run('camera')}
      />
      <ItemRow
        icon="images-outline"
        title={t('photoSource.library')}
        subtitle={t('photoSource.libraryHint')}
        isDisabled={picking.isPending}
        onPress={() => picking.run('library')}
      />
      <View className="gap-2 px-4 pb-3">
        <Banner tone="danger" message={picking.errorMessage} />
        {needsCameraPermission && (
          <>
            <Banner tone="warning" message={t('photoSource.cameraDenied')} />
            <Button variant="secondary" label={t('common:openSettings')} onPress={openSettings} />
          </>
        )}
        {picking.isPending ? (
          <Spinner />
        ) : (
          <Button variant="text" label={t('common:cancel')} onPress={onClose} />
        )}
      </View>
    </Card>
  );
}
