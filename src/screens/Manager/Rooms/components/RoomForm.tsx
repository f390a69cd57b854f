import {
  MAX_CREDITS_PER_HOUR,
  MAX_NAME_LENGTH,
  MAX_ROOM_CAPACITY,
  type Room,
} from '@soleira/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArchiveRoomSheet } from './ArchiveRoomSheet';
import { CostPreview } from './CostPreview';
import { IntegerField } from './IntegerField';
import { MissingDoorBanner } from './MissingDoorBanner';
import { ResourceField } from './ResourceField';
import { RoomPhotoField } from './RoomPhotoField';
import { DiscardGuard } from '../../../../components/DiscardGuard';
import { Page } from '../../../../components/Page';
import { SubmitButton } from '../../../../components/SubmitButton';
import { Button, FormTextInput } from '../../../../components/ui';
import { useRoomForm } from '../../../../hooks/managedRooms/useRoomForm';
import { useIsOnline } from '../../../../hooks/useConnectivity';
import { useFormExit } from '../../../useFormExit';

export function RoomForm({ spaceId, room }: { spaceId: string; room?: Room }) {
  const { t } = useTranslation(['managedRooms', 'common']);
  const exitForm = useFormExit();
  const isOnline = useIsOnline();
  const [isConfirmingArchival, setIsConfirmingArchival] = useState(false);
  const { control, photos, photoDraft, isDirty, submission } = useRoomForm(spaceId, room, () =>
    closeForm(t('form.saved'))
  );

  function closeForm(message: string) {
    setIsConfirmingArchival(false);
    exitForm(message);
  }

  return (
    <Page
      title={room?.name ?? t('add')}
      footer={
        <SubmitButton
          label={t('common:save')}
          submission={submission}
          isDisabled={room && !isDirty}
        />
      }>
      {room && <MissingDoorBanner room={room} />}
      <FormTextInput
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.nameExample')}
        invalidMessage={t('form.nameInvalid')}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
      />
      <RoomPhotoField photos={photos} draft={photoDraft} isDisabled={submission.isPending} />
      <View className="flex-row gap-3">
        <IntegerField
          control={control}
          name="capacity"
          label={t('form.capacity')}
          invalidMessage={t('form.capacityInvalid', { max: MAX_ROOM_CAPACITY })}
        />
        <IntegerField
          control={control}
          name="creditsPerHour"
          label={t('form.rate')}
          invalidMessage={t('form.rateInvalid', { max: MAX_CREDITS_PER_HOUR })}
        />
      </View>
      <CostPreview control={control} />
      <ResourceField spaceId={spaceId} control={control} />
      {room && (
        <Button
          variant="dangerTint"
          className="mt-2"
          label={t('archive.action')}
          onPress={() => setIsConfirmingArchival(true)}
          isDisabled={!isOnline || submission.isPending}
        />
      )}

      {room && isConfirmingArchival && (
        <ArchiveRoomSheet
          room={room}
          onArchived={() => closeForm(t('archive.done'))}
          onClose={() => setIsConfirmingArchival(false)}
        />
      )}
      <DiscardGuard isEnabled={isDirty && !submission.isPending && !isConfirmingArchival} />
    </Page>
  );
}
