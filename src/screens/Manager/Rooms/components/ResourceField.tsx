import {
  foldCaseAndAccents,
  MAX_RESOURCE_LENGTH,
  MAX_ROOM_RESOURCES,
  removeDuplicateResources,
} from '@soleira/domain';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, IconButton, LabeledField, TextBox } from '../../../../components/ui';
import { appendResource, type RoomFormValues } from '../../../../hooks/managedRooms/useRoomForm';
import { useRooms } from '../../../../hooks/useSpaceData';

const MAX_SUGGESTION_COUNT = 10;

interface ResourceFieldProps {
  spaceId: string;
  control: Control<RoomFormValues>;
}

export function ResourceField({ spaceId, control }: ResourceFieldProps) {
  const { t } = useTranslation('managedRooms');
  const { value: resources, onChange: setResources } = useController({
    control,
    name: 'resources',
  }).field;
  const { value: typedResource, onChange: setTypedResource } = useController({
    control,
    name: 'typedResource',
  }).field;
  const isFull = resources.length >= MAX_ROOM_RESOURCES;

  // The space's own words come first, so that members can filter every room by the same ones.
  const suggestions = removeDuplicateResources([
    ...(useRooms(spaceId).data ?? []).flatMap((room) => room.resources),
    ...t('resources.suggestions', { returnObjects: true }),
  ]).slice(0, MAX_SUGGESTION_COUNT);

  function renderChip(option: string) {
    const others = resources.filter(
      (resource) => foldCaseAndAccents(resource) !== foldCaseAndAccents(option)
    );
    const isSelected = others.length < resources.length;
    return (
      <Chip
        key={option}
        label={option}
        icon={isSelected ? 'checkmark' : 'add'}
        isSelected={isSelected}
        isDisabled={isFull && !isSelected}
        onPress={() => setResources(isSelected ? others : appendResource(resources, option))}
        className="max-w-full"
      />
    );
  }

  function addTypedResource() {
    setResources(appendResource(resources, typedResource));
    setTypedResource('');
  }

  return (
    <LabeledField
      label={t('resources.label')}
      hint={isFull ? t('resources.limit', { max: MAX_ROOM_RESOURCES }) : undefined}>
      <View className="flex-row flex-wrap gap-2">
        {removeDuplicateResources([...suggestions, ...resources]).map(renderChip)}
      </View>
      {!isFull && (
        <TextBox
          accessibilityLabel={t('resources.other')}
          placeholder={t('resources.other')}
          value={typedResource}
          onChangeText={setTypedResource}
          onSubmitEditing={addTypedResource}
          maxLength={MAX_RESOURCE_LENGTH}
          returnKeyType="done"
          trailing={
            typedResource.trim() !== '' && (
              <IconButton icon="add" label={t('resources.add')} onPress={addTypedResource} />
            )
          }
        />
      )}
    </LabeledField>
  );
}
