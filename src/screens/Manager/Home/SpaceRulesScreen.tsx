import { useTranslation } from 'react-i18next';

import { SpaceRulesForm } from './components/SpaceRulesForm';
import { LoadStatus } from '../../../components/LoadStatus';
import { Page } from '../../../components/Page';
import { useManagedSpace } from '../../../hooks/manager/useManagedSpace';
import { useSpace } from '../../../hooks/useSpaceData';
import type { ScreenProps } from '../../../navigation/types';

export function SpaceRulesScreen({ route }: ScreenProps<'SpaceRules'>) {
  const { spaceId } = route.params;
  const { t } = useTranslation('manager');
  const title = t(`rows.rules.${useManagedSpace(spaceId).spaceKind}`);
  const space = useSpace(spaceId);

  if (space.data) return <SpaceRulesForm title={title} space={space.data} />;
  return (
    <Page title={title}>
      <LoadStatus state={space} />
    </Page>
  );
}
