import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, Button, Chip } from '../../../components/ui';

interface ResourceFilterSheetProps {
  resources: string[];
  selectedResources: string[];
  matchCount: number;
  onChange: (selectedResources: string[]) => void;
  onClose: () => void;
}

export function ResourceFilterSheet({
  resources,
  selectedResources,
  matchCount,
  onChange,
  onClose,
}: ResourceFilterSheetProps) {
  const { t } = useTranslation('rooms', { keyPrefix: 'filters' });

  function toggleResource(resource: string) {
    onChange(
      selectedResources.includes(resource)
        ? selectedResources.filter((selected) => selected !== resource)
        : [...selectedResources, resource]
    );
  }

  return (
    <BottomSheet
      title={t('resourcesTitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('showRooms', { count: matchCount })}
          isDisabled={matchCount === 0}
          onPress={onClose}
        />
      }>
      <View className="flex-row flex-wrap gap-2">
        {resources.map((resource) => (
          <Chip
            key={resource}
            label={resource}
            isSelected={selectedResources.includes(resource)}
            onPress={() => toggleResource(resource)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
