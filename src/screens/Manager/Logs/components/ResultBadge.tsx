import type { AccessResult } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { Badge, type Tone } from '../../../../components/ui';

const TONES_BY_RESULT: Record<AccessResult, Tone> = {
  opened: 'success',
  denied: 'danger',
  timeout: 'warning',
  error: 'warning',
};

export function ResultBadge({ result }: { result: AccessResult }) {
  const { t } = useTranslation('logs');
  return <Badge tone={TONES_BY_RESULT[result]} label={t(`access.result.${result}`)} />;
}
