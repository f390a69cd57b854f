import type { AccessResult } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { Badge, type Tone } from '../../../../components/ui';

const RESULT_TONES: Record<AccessResult, Tone> = {
  opened: 'success',
  denied: 'danger',
  timeout: 'warning',
  error: 'warning',
};

export function ResultBadge({ result }: { result: AccessResult }) {
  const { t } = useTranslation('logs');
  return <Badge tone={RESULT_TONES[result]} label={t(`access.result.${result}`)} />;
}
