import { SHARE_TYPES, type DomainError, type ShareType } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { LabeledField, SegmentedControl } from '../../../components/ui';
import { useErrorMessage } from '../../../hooks/useErrorMessage';

interface ShareTypePickerProps {
  value: ShareType;
  onChange: (value: ShareType) => void;
  /** Why the user cannot give a permanent key; null if they can. */
  permanentViolation: DomainError | null;
}

export function ShareTypePicker({ value, onChange, permanentViolation }: ShareTypePickerProps) {
  const { t } = useTranslation(['sharing', 'common']);
  const getErrorMessage = useErrorMessage();
  const description = t(`share.types.${value}`);

  return (
    <LabeledField
      label={t('share.type')}
      hint={
        permanentViolation ? `${description}\n${getErrorMessage(permanentViolation)}` : description
      }>
      <SegmentedControl
        label={t('share.type')}
        options={SHARE_TYPES.map((type) => ({
          value: type,
          label: t(`common:grant.type.${type}`),
          isDisabled: type === 'permanent' && permanentViolation !== null,
        }))}
        value={value}
        onChange={onChange}
      />
    </LabeledField>
  );
}
