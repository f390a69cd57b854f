import type { User } from '@soleira/domain';

import { useLiveDocument, type LiveData } from './useLiveData';
import { useAccount } from '../context/AccountContext';
import { useRuntime } from '../context/RuntimeContext';
import { buildUserQuery } from '../services/userService';

export function useUser(): LiveData<User | null> {
  return useLiveDocument(buildUserQuery(useRuntime().firestore, useAccount().userId));
}
