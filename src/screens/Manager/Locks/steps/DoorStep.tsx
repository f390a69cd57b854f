import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '../../../../components/DiscardGuard';
import { Banner, Card, ItemRow, OptionSheet } from '../../../../components/ui';
import {
  useDoorAssignment,
  type DoorAssignmentOptions,
} from '../../../../hooks/locks/useDoorAssignment';
import { useDoors } from '../../../../hooks/useSpaceData';
import { DoorIdentityFields } from '../../Doors/components/DoorIdentityFields';
import { ServerStepFooter } from '../components/ServerStepFooter';
import { StepPage, type StepActions } from '../components/StepPage';

export function DoorStep({ onDiscard, ...options }: DoorAssignmentOptions & StepActions) {
  const { t } = useTranslation(['locks', 'common']);
  const doors = useDoors(options.spaceId).data ?? [];
  const { doorId, setDoorId, control, submission } = useDoorAssignment(options);
  const [isChoosingDoor, setIsChoosingDoor] = useState(false);

  const doorsWithOtherLock = doors.filter(
    ({ lockId }) => lockId !== null && lockId !== options.lockId
  );
  const availableDoors = doors.filter((door) => !doorsWithOtherLock.includes(door));
  const replacesLockId = doorsWithOtherLock.find(({ id }) => id === doorId)?.lockId ?? undefined;

  return (
    <StepPage
      step="door"
      onDiscard={onDiscard}
      footer={
        <ServerStepFooter
          label={t(replacesLockId ? 'replace.action' : 'common:continue')}
          onPress={() => submission.run(replacesLockId)}
          isPending={submission.isPending}
          errorMessage={submission.errorMessage}
        />
      }>
      {doors.length > 0 && (
        <Card>
          <ItemRow
            icon={doorId === null ? 'add' : 'enter-outline'}
            title={doors.find(({ id }) => id === doorId)?.name ?? t('door.new')}
            subtitle={t(doorId === null ? 'door.chooseExisting' : 'door.chooseOther')}
            onPress={() => setIsChoosingDoor(true)}
          />
        </Card>
      )}
      {doorId === null && <DoorIdentityFields spaceId={options.spaceId} control={control} />}
      <Banner tone="warning" message={replacesLockId && t('replace.warning')} />

      {isChoosingDoor && (
        <OptionSheet
          title={t('door.title')}
          options={[
            { value: null, label: t('door.new') },
            ...availableDoors.map(({ id, name }) => ({ value: id, label: name })),
            ...doorsWithOtherLock.map(({ id, name }) => ({
              value: id,
              label: t('replace.option', { name }),
            })),
          ]}
          value={doorId}
          onChange={setDoorId}
          onClose={() => setIsChoosingDoor(false)}
        />
      )}
      <DiscardGuard isEnabled texts={t('leave', { returnObjects: true })} />
    </StepPage>
  );
}
