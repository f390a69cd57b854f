import type { PhotoUpload } from '@soleira/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, BottomSheet, Button, ItemRow, Spinner } from './ui';
import { usePhotoPicker } from '../hooks/photos/usePhotoPicker';

interface PhotoSourceSheetProps {
  title: string;
  /** The sheet closes once this resolves, and shows the error if it rejects. */
  onPick: (photo: PhotoUpload) => Promise<unknown> | void;
  onClose: () => void;
}

/** Takes a photo or picks one from the library, and resizes it for upload. */
export function PhotoSourceSheet({ title, onPick, onClose }: PhotoSourceSheetProps) {
  const { t } = useTranslation(['settings', 'common']);
  const { picking, needsCameraPermission, openSettings } = usePhotoPicker(async (photo) => {
    await onPick(photo);
    onClose();
  });

  return (
    <BottomSheet title={title} isPending={picking.isPending} onClose={onClose}>
      <View className="-mx-4">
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
      </View>
      {picking.isPending && <Spinner />}
      <Banner tone="danger" message={picking.errorMessage} />
      {needsCameraPermission && (
        <>
          <Banner tone="warning" message={t('photoSource.cameraDenied')} />
          <Button variant="secondary" label={t('common:openSettings')} onPress={openSettings} />
        </>
      )}
    </BottomSheet>
  );
}
