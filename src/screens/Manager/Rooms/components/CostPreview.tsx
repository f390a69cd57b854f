import { calculateCostMinutes, formatDuration, roomFieldsSchema } from '@soleira/domain';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../../components/ui';
import type { RoomFormValues } from '../../../../hooks/managedRooms/useRoomForm';

const EXAMPLE_DURATION_MINUTES = 90;
const rateSchema = roomFieldsSchema.pick(['creditsPerHour']);

export function CostPreview({ control }: { control: Control<RoomFormValues> }) {
  const { t } = useTranslation('managedRooms');
  const creditsPerHour = useWatch({ control, name: 'creditsPerHour' });
  if (!rateSchema.isValidSync({ creditsPerHour })) return null;

  const example = {
    duration: formatDuration(EXAMPLE_DURATION_MINUTES),
    cost: formatDuration(calculateCostMinutes(EXAMPLE_DURATION_MINUTES, creditsPerHour)),
  };
  const message = creditsPerHour === 0 ? t('form.noCost') : t('form.cost', example);
  return <Banner tone="navy" icon="time-outline" message={message} />;
}
