import type { Door } from '@soleira/domain';

import { ChoiceRow, RowGroup } from '../../../../components/ui';

interface DoorChecklistProps {
  doors: Door[];
  doorIds: string[];
  onChange: (doorIds: string[]) => void;
}

export function DoorChecklist({ doors, doorIds, onChange }: DoorChecklistProps) {
  function toggleDoor(doorId: string) {
    onChange(
      doorIds.includes(doorId) ? doorIds.filter((id) => id !== doorId) : [...doorIds, doorId]
    );
  }

  return (
    <RowGroup>
      {doors.map(({ id, name }) => (
        <ChoiceRow
          key={id}
          title={name}
          isChecked={doorIds.includes(id)}
          onPress={() => toggleDoor(id)}
        />
      ))}
    </RowGroup>
  );
}
