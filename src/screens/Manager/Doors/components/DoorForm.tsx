import type { Door } from '@soleira/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DoorIdentityFields } from './DoorIdentityFields';
import { DoorLinks } from './DoorLinks';
import { DoorToggle } from './DoorToggle';
import { ConfirmSubmissionSheet } from '../../../../components/ConfirmSubmissionSheet';
import { DiscardGuard } from '../../../../components/DiscardGuard';
import { Page } from '../../../../components/Page';
import { SubmitButton } from '../../../../components/SubmitButton';
import { Button, RowGroup, SectionTitle, Typography } from '../../../../components/ui';
import { useDoorArchival, useDoorForm } from '../../../../hooks/doors/useDoorForm';
import { useManagedSpace } from '../../../../hooks/manager/useManagedSpace';
import { useIsOnline } from '../../../../hooks/useConnectivity';
import { useFormExit } from '../../../useFormExit';

export function DoorForm({ spaceId, door }: { spaceId: string; door?: Door }) {
  const { t } = useTranslation(['doors', 'common']);
  const exitForm = useFormExit();
  const isOnline = useIsOnline();
  const { spaceKind } = useManagedSpace(spaceId);
  const [isConfirmingArchival, setIsConfirmingArchival] = useState(false);

  function closeForm(message: string) {
    setIsConfirmingArchival(false);
    exitForm(message);
  }

  const { control, isDirty, submission } = useDoorForm(spaceId, door, () =>
    closeForm(t('form.saved'))
  );
  const archival = useDoorArchival(() => closeForm(t('archive.done')));

  return (
    <Page
      title={door?.name ?? t('add')}
      footer={
        <SubmitButton
          label={t('common:save')}
          submission={submission}
          isDisabled={door && !isDirty}
        />
      }>
      {door && <DoorLinks door={door} />}
      <DoorIdentityFields spaceId={spaceId} control={control} />
      <SectionTitle title={t('form.guests')} />
      <RowGroup>
        <DoorToggle
          control={control}
          name="allowsSharing"
          title={t(`form.sharing.${spaceKind}`)}
          subtitle={t('form.sharingHint')}
        />
        <DoorToggle
          control={control}
          name="allowsGuestInternetOpening"
          title={t('form.guestInternet')}
          subtitle={t('form.guestInternetHint')}
        />
      </RowGroup>
      {door && (
        <Button
          variant="dangerTint"
          label={t('archive.action')}
          onPress={() => setIsConfirmingArchival(true)}
          isDisabled={!isOnline || door.lockId !== null}
        />
      )}
      {door?.lockId ? (
        <Typography variant="caption" color="secondary" className="text-center">
          {t('archive.hasLock')}
        </Typography>
      ) : null}

      {door && isConfirmingArchival && (
        <ConfirmSubmissionSheet
          title={t('archive.title', { name: door.name })}
          message={t('archive.message')}
          label={t('archive.action')}
          submission={{ ...archival, run: () => archival.run(door.id) }}
          onClose={() => setIsConfirmingArchival(false)}
        />
      )}
      <DiscardGuard isEnabled={isDirty && !submission.isPending && !archival.isPending} />
    </Page>
  );
}
