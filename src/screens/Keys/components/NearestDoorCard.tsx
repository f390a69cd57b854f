import type { Grant } from '@soleira/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OpenDoorButton } from '../../../components/OpenDoorButton';
import { Badge, Typography } from '../../../components/ui';
import { useGrantLabels } from '../../../hooks/useGrantLabels';
import { joinCaption } from '../../../utils/text';

interface NearestDoorCardProps {
  grant: Grant;
  badgeLabel: string;
  onActiveChange: (isActive: boolean) => void;
}

export function NearestDoorCard({ grant, badgeLabel, onActiveChange }: NearestDoorCardProps) {
  const { t } = useTranslation('keys');
  const labels = useGrantLabels(grant);
  return (
    <View className="gap-4 rounded-card bg-navy p-5">
      <View className="items-start">
        <Badge tone="inverse" icon="bluetooth" label={badgeLabel} />
        <Typography role="heading" variant="figure" color="inverse" className="pt-2.5">
          {grant.doorName}
        </Typography>
        <Typography color="inverse" className="opacity-80">
          {joinCaption(grant.spaceName, labels.type)}
        </Typography>
      </View>
      <OpenDoorButton
        grant={grant}
        label={t('open.action')}
        accessibilityLabel={t('open.actionForDoor', { door: grant.doorName })}
        onActiveChange={onActiveChange}
      />
    </View>
  );
}
