import { formatHolderName, type Grant } from '@soleira/domain';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ScheduleEditor } from './components/ScheduleEditor';
import { DiscardGuard } from '../../components/DiscardGuard';
import { LoadStatus } from '../../components/LoadStatus';
import { Page } from '../../components/Page';
import { SubmitButton } from '../../components/SubmitButton';
import { Avatar, Banner, Card, ItemRow } from '../../components/ui';
import { useGrant } from '../../hooks/sharing/useGrant';
import { useScheduleForm } from '../../hooks/sharing/useScheduleForm';
import type { ScreenProps } from '../../navigation/types';
import { useFormExit } from '../useFormExit';

function ScheduleForm({ grant }: { grant: Grant }) {
  const { t } = useTranslation(['sharing', 'common']);
  const exitForm = useFormExit();
  const { form, submission } = useScheduleForm(grant, () => exitForm(t('common:saved')));

  return (
    <Page
      title={t('schedule.title')}
      footer={<SubmitButton label={t('common:save')} submission={submission} />}>
      <Card>
        <ItemRow
          leading={<Avatar name={grant.holderName} />}
          title={formatHolderName(grant)}
          subtitle={grant.doorName}
        />
      </Card>
      <Controller
        control={form.control}
        name="schedule"
        render={({ field: { value, onChange } }) => (
          <ScheduleEditor value={value} onChange={onChange} timezone={grant.timezone} />
        )}
      />
      <Banner tone="navy" message={t('schedule.effectOnShares')} />
      <DiscardGuard isEnabled={form.formState.isDirty && !submission.isPending} />
    </Page>
  );
}

export function GrantScheduleScreen({ route }: ScreenProps<'GrantSchedule'>) {
  const { t } = useTranslation('sharing');
  const grant = useGrant(route.params.grantId);

  if (grant.data) return <ScheduleForm grant={grant.data} />;
  return (
    <Page title={t('schedule.title')}>
      <LoadStatus state={grant} />
    </Page>
  );
}
