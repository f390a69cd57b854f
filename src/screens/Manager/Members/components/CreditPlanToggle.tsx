import { useTranslation } from 'react-i18next';

import { ToggleRow } from '../../../../components/ui';

interface CreditPlanToggleProps {
  value: boolean;
  onChange: (usesCredits: boolean) => void;
  isDisabled?: boolean;
}

export function CreditPlanToggle(props: CreditPlanToggleProps) {
  const { t } = useTranslation('members');
  return (
    <ToggleRow
      title={t('credits.usesCredits')}
      subtitle={t(props.value ? 'credits.charged' : 'credits.notCharged')}
      {...props}
    />
  );
}
