import { useNavigation } from '@react-navigation/native';
import type { Door } from '@soleira/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DoorIdentityFields } from './DoorIdentityFields';
import { DoorLinks } from './DoorLinks';
import { DoorToggle } from './DoorToggle';
import { DiscardGuard } from '../../../../components/DiscardGuard';
import { Page } from '../../../../components/Page';
import {
  Banner,
  Button,
  ConfirmSheet,
  RowGroup,
  SectionTitle,
  showToast,
  Typography,
} from '../../../../components/ui';
import { useDoorArchival, useDoorForm } from '../../../../hooks/doors/useDoorForm';
import { useIsResidential } from '../../../../hooks/doors/useIsResidential';
import { useIsOnline } from '../../../../hooks/useConnectivity';

export function DoorForm({ spaceId, door }: { spaceId: string; door?: Door }) {
  const { t } = useTranslation(['doors', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isResidential = useIsResidential(spaceId);
  const [isConfirmingArchival, setIsConfirmingArchival] = useState(false);

  function closeForm(message: string) {
    setIsConfirmingArchival(false);
    showToast(message);
    if (navigation.isFocused()) navigation.goBack();
  }

  const { control, isDirty, submission } = useDoorForm(spaceId, door, () =>
    closeForm(t('form.saved'))
  );
  const archival = useDoorArchival(() => closeForm(t('archive.done')));

  return (
    <Page
      title={door?.name ?? t('add')}
      footer={
        <>
          <Banner tone="danger" message={submission.errorMessage} />
          <Button
            label={t('common:save')}
            onPress={submission.run}
            isDisabled={!isOnline || (door && !isDirty)}
            isPending={submission.isPending}
          />
        </>
      }>
      {door && <DoorLinks door={door} />}
      <DoorIdentityFields spaceId={spaceId} control={control} />
      <SectionTitle title={t('form.guests')} />
      <RowGroup>
        <DoorToggle
          control={control}
          name="allowsSharing"
          title={t(isResidential ? 'form.homeSharing' : 'form.sharing')}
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
        <ConfirmSheet
          title={t('archive.title', { name: door.name })}
          message={t('archive.message')}
          confirmButton={{
            variant: 'danger',
            label: t('archive.action'),
            onPress: () => archival.run(door.id),
            isDisabled: !isOnline,
            isPending: archival.isPending,
          }}
          errorMessage={archival.errorMessage}
          onClose={() => setIsConfirmingArchival(false)}
        />
      )}
      <DiscardGuard isEnabled={isDirty && !submission.isPending && !archival.isPending} />
    </Page>
  );
}
