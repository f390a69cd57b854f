import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateAndTimeField } from '../../../components/DateAndTimeField';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { Page } from '../../../components/Page';
import { SubmitButton } from '../../../components/SubmitButton';
import { Chip, ConfirmSheet, LabeledField } from '../../../components/ui';
import { useBlockForm } from '../../../hooks/agenda/useBlockForm';
import { useManagedSpace } from '../../../hooks/manager/useManagedSpace';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { useRooms } from '../../../hooks/useSpaceData';
import type { ScreenProps } from '../../../navigation/types';
import { useFormExit } from '../../useFormExit';
import { AffectedBookings } from '../components/AffectedBookings';
import { ReasonInput } from '../components/ReasonInput';

export function BlockRoomScreen({ route }: ScreenProps<'BlockRoom'>) {
  const { spaceId } = route.params;
  const { t } = useTranslation('agenda');
  const exitForm = useFormExit();
  const isOnline = useIsOnline();
  const { timezone, caption } = useManagedSpace(spaceId);
  const rooms = useRooms(spaceId).data ?? [];
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useBlockForm({
    ...route.params,
    timezone,
    onBlocked: () => exitForm(t('block.done')),
  });
  const { block, affectedBookings, submission } = form;
  const affectedCount = affectedBookings?.data?.length;

  function confirmBlock() {
    setIsConfirming(false);
    submission.run();
  }

  return (
    <Page
      title={t('block.title')}
      subtitle={caption}
      footer={
        <SubmitButton
          label={t('block.action')}
          submission={{
            ...submission,
            run: affectedCount ? () => setIsConfirming(true) : submission.run,
          }}
          isDisabled={affectedCount === undefined}
        />
      }>
      <LabeledField label={t('block.room')} hint={block.roomId ? undefined : t('block.roomHint')}>
        <View role="radiogroup" className="flex-row flex-wrap gap-2">
          {rooms.map(({ id, name }) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              isSelected={id === block.roomId}
              onPress={() => form.selectRoom(id)}
              className="max-w-full"
            />
          ))}
        </View>
      </LabeledField>
      <DateAndTimeField
        label={t('block.start')}
        value={block.startsAt}
        timezone={timezone}
        minuteInterval={30}
        errorMessage={form.getFieldError('startsAt')}
        onChange={form.setStart}
      />
      <DateAndTimeField
        label={t('block.end')}
        value={block.endsAt}
        timezone={timezone}
        minuteInterval={30}
        errorMessage={form.getFieldError('endsAt')}
        onChange={form.setEnd}
      />
      <ReasonInput control={form.control} name="reason" />
      {affectedBookings && <AffectedBookings spaceId={spaceId} bookings={affectedBookings} />}

      {isConfirming && (
        <ConfirmSheet
          title={t('block.confirmTitle', { count: affectedCount ?? 0 })}
          message={t('block.confirmMessage')}
          confirmButton={{
            variant: 'danger',
            label: t('block.confirmAction'),
            onPress: confirmBlock,
            isDisabled: !isOnline,
          }}
          dismissLabel={t('block.dismiss')}
          onClose={() => setIsConfirming(false)}
        />
      )}
      <DiscardGuard isEnabled={form.isDirty && !submission.isPending} />
    </Page>
  );
}
