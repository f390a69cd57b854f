import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { updateUserLocale } from '../../services/userService';
import { logError } from '../../utils/logError';
import { useIsOnline } from '../useConnectivity';
import { useLocale } from '../useLocale';
import { useUser } from '../useUser';

/** Tells the server which language to write this user's SMS and notifications in. */
export function useLocaleSync(): void {
  const { firestore } = useRuntime();
  const locale = useLocale();
  const user = useUser().data;
  const canWrite = useIsOnline() && Boolean(user);

  // Does not react to `user.locale`: two phones in different languages would overwrite it forever.
  const saveLocale = useEffectEvent(() => {
    if (user && user.locale !== locale)
      updateUserLocale(firestore, user.id, locale).catch(logError);
  });

  useEffect(() => {
    if (canWrite) saveLocale();
  }, [canWrite, locale]);
}
