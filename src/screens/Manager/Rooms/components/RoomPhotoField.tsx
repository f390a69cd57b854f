import { MAX_ROOM_PHOTOS } from '@soleira/domain';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoSourceCard } from '../../../../components/PhotoSourceCard';
import { StoredPhoto } from '../../../../components/StoredPhoto';
import { Badge, Button, Card, IconButton, LabeledField } from '../../../../components/ui';
import type { DraftPhoto, RoomPhotoDraft } from '../../../../services/roomPhotoDraft';

interface RoomPhotoFieldProps {
  photos: DraftPhoto[];
  draft: RoomPhotoDraft;
  isDisabled: boolean;
}

export function RoomPhotoField({ photos, draft, isDisabled }: RoomPhotoFieldProps) {
  const { t } = useTranslation('managedRooms');
  const [isPicking, setIsPicking] = useState(false);

  function renderPhoto(photo: DraftPhoto, index: number) {
    const position = index + 1;
    return (
      <Card key={index} className="w-[48%]">
        <View className="aspect-[3/2]">
          {typeof photo === 'string' ? (
            <StoredPhoto photoUrl={photo} size="thumbnail" className="flex-1" />
          ) : (
            <Image
              source={`data:image/jpeg;base64,${photo.thumbnailBase64}`}
              style={StyleSheet.absoluteFill}
            />
          )}
          {index === 0 && (
            <View className="absolute left-2 top-2">
              <Badge tone="plain" label={t('photos.cover')} />
            </View>
          )}
        </View>
        <View className="flex-row justify-between p-1.5">
          <IconButton
            icon="arrow-back"
            label={t('photos.moveEarlier', { position })}
            onPress={() => draft.movePhoto(photo, index - 1)}
            isDisabled={isDisabled || index === 0}
          />
          <IconButton
            icon="trash-outline"
            label={t('photos.remove', { position })}
            onPress={() => draft.removePhoto(photo)}
            isDisabled={isDisabled}
          />
          <IconButton
            icon="arrow-forward"
            label={t('photos.moveLater', { position })}
            onPress={() => draft.movePhoto(photo, index + 1)}
            isDisabled={isDisabled || position === photos.length}
          />
        </View>
      </Card>
    );
  }

  return (
    <LabeledField label={t('photos.label', { photoCount: photos.length, max: MAX_ROOM_PHOTOS })}>
      {photos.length > 0 && (
        <View className="flex-row flex-wrap justify-between gap-y-3">
          {photos.map(renderPhoto)}
        </View>
      )}
      {photos.length < MAX_ROOM_PHOTOS && (
        <Button
          variant="secondary"
          icon="camera-outline"
          label={t('photos.add')}
          onPress={() => setIsPicking(true)}
          isDisabled={isDisabled}
        />
      )}
      {isPicking && <PhotoSourceCard onPick={draft.addPhoto} onClose={() => setIsPicking(false)} />}
    </LabeledField>
  );
}
