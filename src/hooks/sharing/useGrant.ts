import type { Grant } from '@soleira/domain';

import { useRuntime } from '../../context/RuntimeContext';
import { buildGrantQuery } from '../../services/grantService';
import { useLiveDocument, type LiveData } from '../useLiveData';

/** Readable by the grant's holder, its sharer and the space's managers. */
export function useGrant(grantId: string): LiveData<Grant | null> {
  return useLiveDocument(buildGrantQuery(useRuntime().firestore, grantId));
}
