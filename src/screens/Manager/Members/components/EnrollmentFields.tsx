import type { Door, SpaceKind } from '@soleira/domain';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CreditPlanToggle } from './CreditPlanToggle';
import { DoorChecklist } from './DoorChecklist';
import { HoursInput } from './HoursInput';
import { Banner, Card, LabeledField } from '../../../../components/ui';
import type { EnrollmentValues } from '../../../../hooks/members/enrollmentForm';

interface EnrollmentFieldsProps {
  doors: Door[];
  spaceKind: SpaceKind;
}

/** The doors and credit plan of the enclosing `FormProvider`'s form. */
export function EnrollmentFields({ doors, spaceKind }: EnrollmentFieldsProps) {
  const { t } = useTranslation('members');
  const { control } = useFormContext<EnrollmentValues>();
  const { value: doorIds, onChange: setDoorIds } = useController({
    control,
    name: 'doorIds',
  }).field;
  const { value: usesCredits, onChange: setUsesCredits } = useController({
    control,
    name: 'usesCredits',
  }).field;

  return (
    <>
      <LabeledField label={t('doors.title')}>
        {doors.length > 0 && (
          <DoorChecklist doors={doors} doorIds={doorIds} onChange={setDoorIds} />
        )}
        {doorIds.length === 0 && (
          <Banner
            tone="navy"
            message={t(doors.length === 0 ? 'doors.noneInSpace' : 'doors.noneSelected')}
          />
        )}
      </LabeledField>
      {spaceKind === 'coworking' && (
        <LabeledField label={t('credits.title')}>
          <Card>
            <CreditPlanToggle value={usesCredits} onChange={setUsesCredits} />
            {usesCredits && (
              <View className="px-4 pb-4">
                <HoursInput
                  control={control}
                  name="allowanceHours"
                  label={t('allowance.label')}
                  hint={t('allowance.hint')}
                />
              </View>
            )}
          </Card>
        </LabeledField>
      )}
    </>
  );
}
