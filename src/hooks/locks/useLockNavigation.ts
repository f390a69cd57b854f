import { useNavigation } from '@react-navigation/native';
import type { Lock } from '@soleira/domain';

import { ROUTES } from '../../constants/routes';

/** Returns a function that opens a lock's settings, or resumes its unfinished set-up. */
export function useLockNavigation(): (lock: Lock) => void {
  const navigation = useNavigation();
  return ({ id: lockId, spaceId, setupCompletedAt }) => {
    if (setupCompletedAt === null) navigation.navigate(ROUTES.ADD_LOCK, { spaceId, lockId });
    else navigation.navigate(ROUTES.LOCK_SETTINGS, { spaceId, lockId });
  };
}
