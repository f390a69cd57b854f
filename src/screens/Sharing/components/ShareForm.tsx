import type { Grant } from '@soleira/domain';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { GuestPhoneField } from './GuestPhoneField';
import { PeriodFields } from './PeriodFields';
import { ScheduleEditor } from './ScheduleEditor';
import { ShareTypePicker } from './ShareTypePicker';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { Page } from '../../../components/Page';
import { SubmitButton } from '../../../components/SubmitButton';
import { Banner } from '../../../components/ui';
import { useShareForm } from '../../../hooks/sharing/useShareForm';
import type { SharePlanner } from '../../../hooks/sharing/useSharePlanner';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useGrantLabels } from '../../../hooks/useGrantLabels';

interface ShareFormProps {
  planner: SharePlanner;
  /** The user's least limited grant for the door. */
  parent: Grant;
  onShared: () => void;
}

export function ShareForm({ planner, parent, onShared }: ShareFormProps) {
  const { t } = useTranslation('sharing');
  const getErrorMessage = useErrorMessage();
  const { validity } = useGrantLabels(parent);
  const { form, submission, hasPeriod, violation } = useShareForm(planner, parent, onShared);
  const { control } = form;
  const isParentLimited = parent.endsAt !== null || parent.schedule !== null;

  return (
    <Page
      title={t('share.title')}
      subtitle={planner.door.name}
      footer={
        <>
          {violation && <Banner tone="danger" message={getErrorMessage(violation)} />}
          <SubmitButton
            label={t('guest.invite')}
            submission={submission}
            isDisabled={violation !== null}
          />
        </>
      }>
      {isParentLimited && <Banner tone="navy" message={t('share.parentLimits', { validity })} />}
      <Controller
        control={control}
        name="phoneEntry"
        render={({ field, fieldState }) => (
          <GuestPhoneField {...field} showsError={fieldState.invalid} />
        )}
      />
      <Controller
        control={control}
        name="type"
        render={({ field: { value, onChange } }) => (
          <ShareTypePicker
            value={value}
            onChange={onChange}
            permanentViolation={planner.planRequest({ type: 'permanent' }).violation}
          />
        )}
      />
      {hasPeriod && (
        <Controller
          control={control}
          name="period"
          render={({ field: { value, onChange } }) => (
            <PeriodFields value={value} onChange={onChange} parent={parent} />
          )}
        />
      )}
      <Controller
        control={control}
        name="schedule"
        render={({ field: { value, onChange } }) => (
          <ScheduleEditor
            value={value}
            onChange={onChange}
            timezone={parent.timezone}
            isRequired={parent.schedule !== null}
          />
        )}
      />
      <DiscardGuard isEnabled={form.formState.isDirty && !submission.isPending} />
    </Page>
  );
}
