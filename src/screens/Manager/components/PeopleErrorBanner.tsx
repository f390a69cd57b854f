import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui';
import type { People } from '../../../hooks/manager/usePeople';

export function PeopleErrorBanner({ people }: { people: People }) {
  const { t } = useTranslation('manager');
  if (!people.error) return null;
  return <Banner tone="danger" message={t('people.failed')} onPress={people.retry} />;
}
