import { ROLES, type Role, type SpaceKind } from '@soleira/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceRow, RowGroup } from '../../../../components/ui';

interface RolePickerProps {
  spaceKind: SpaceKind;
  value: Role;
  onChange: (role: Role) => void;
}

export function RolePicker({ spaceKind, value, onChange }: RolePickerProps) {
  const { t } = useTranslation('members');
  return (
    <View role="radiogroup" aria-label={t('role.title')}>
      <RowGroup>
        {ROLES.map((role) => (
          <ChoiceRow
            key={role}
            role="radio"
            title={t(`${spaceKind}.role.${role}`)}
            subtitle={t(`${spaceKind}.roleHint.${role}`)}
            isChecked={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
