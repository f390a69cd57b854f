import { formatPhone } from '@soleira/domain';
import { useStore } from 'zustand';

import { useOpeningServices } from '../../context/OpeningContext';
import { useRuntime } from '../../context/RuntimeContext';
import { buildSpaceQuery } from '../../services/spaceService';
import { logError } from '../../utils/logError';
import { useLiveDocument } from '../useLiveData';
import { useOwnMembership } from '../useOwnAccess';

/** The space's reception, or null if it has no number. Guests know the number from their tokens. */
export function useReception(spaceId: string) {
  const { firestore, gateways } = useRuntime();
  const reception = useStore(useOpeningServices().keys.store, ({ receptions }) =>
    receptions.find((candidate) => candidate.spaceId === spaceId)
  );
  const canReadSpace = useOwnMembership(spaceId)?.status === 'active';
  const space = useLiveDocument(
    canReadSpace && !reception ? buildSpaceQuery(firestore, spaceId) : null
  );

  const phone = (reception ?? space.data)?.receptionPhone;
  if (!phone) return null;
  return {
    formattedPhone: formatPhone(phone),
    callReception: () => void gateways.system.openUrl(`tel:${phone}`).catch(logError),
  };
}
