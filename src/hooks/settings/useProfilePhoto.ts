import { MINUTE_MS, type PhotoUpload } from '@soleira/domain';

import { useRuntime } from '../../context/RuntimeContext';
import { useAction } from '../useAction';

const UPLOAD_TIMEOUT_MS = MINUTE_MS;

export function useProfilePhoto(onRemoved: () => void) {
  const { api } = useRuntime();

  const removal = useAction(async () => {
    await api.callFunction('removeProfilePhoto', {});
    onRemoved();
  });

  return {
    removal,
    uploadPhoto: (photo: PhotoUpload) =>
      api.callFunction('setProfilePhoto', { photo }, { timeoutMs: UPLOAD_TIMEOUT_MS }),
  };
}
