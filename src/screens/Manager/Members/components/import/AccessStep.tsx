import type { Door, SpaceKind } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { Page } from '../../../../../components/Page';
import { SubmitButton } from '../../../../../components/SubmitButton';
import { Banner, Typography } from '../../../../../components/ui';
import type { MemberImport } from '../../../../../hooks/members/useMemberImport';
import { EnrollmentFields } from '../EnrollmentFields';

interface AccessStepProps {
  memberImport: MemberImport;
  doors: Door[];
  spaceKind: SpaceKind;
}

export function AccessStep({ memberImport, doors, spaceKind }: AccessStepProps) {
  const { submission, newCount, addedCount } = memberImport;
  const { t } = useTranslation('memberImport');
  const count = newCount - addedCount;

  return (
    <Page
      title={t('access.title')}
      footer={<SubmitButton label={t('access.submit', { count })} submission={submission} />}>
      {addedCount > 0 && (
        <Banner tone="warning" message={t('access.interrupted', { addedCount, newCount })} />
      )}
      <Typography color="secondary">{t('access.message', { count })}</Typography>
      <EnrollmentFields doors={doors} spaceKind={spaceKind} />
    </Page>
  );
}
