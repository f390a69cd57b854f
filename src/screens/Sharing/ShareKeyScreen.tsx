import { useTranslation } from 'react-i18next';

import { ShareForm } from './components/ShareForm';
import { LoadStatus } from '../../components/LoadStatus';
import { Page } from '../../components/Page';
import { StatusMessage } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useSharePlanner } from '../../hooks/sharing/useSharePlanner';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../utils/showToast';

export function ShareKeyScreen({ route, navigation }: ScreenProps<'ShareKey'>) {
  const { spaceId, doorId } = route.params;
  const { t } = useTranslation('sharing');
  const getErrorMessage = useErrorMessage();
  const { data: planner, ...loadState } = useSharePlanner(spaceId, doorId);

  function returnToAccessList() {
    showToast(t('guest.invited'));
    if (navigation.isFocused()) navigation.popTo(ROUTES.DOOR_ACCESS, { spaceId, doorId });
  }

  if (planner?.defaultResult.plan) {
    return (
      <ShareForm
        planner={planner}
        parent={planner.defaultResult.plan.parent}
        onShared={returnToAccessList}
      />
    );
  }
  return (
    <Page title={t('share.title')} subtitle={planner?.door.name}>
      {planner ? (
        <StatusMessage
          icon="lock-closed-outline"
          title={t('share.unavailable')}
          message={getErrorMessage(planner.defaultResult.violation)}
        />
      ) : (
        <LoadStatus state={loadState} />
      )}
    </Page>
  );
}
