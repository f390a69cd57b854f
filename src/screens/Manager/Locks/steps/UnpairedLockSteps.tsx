import { useState } from 'react';

import { FindStep } from './FindStep';
import { PairStep } from './PairStep';
import type { LockCandidate, LockPairingOptions } from '../../../../hooks/locks/useLockPairing';
import { useLockSearch } from '../../../../hooks/locks/useLockSearch';

interface UnpairedLockStepsProps extends Omit<LockPairingOptions, 'candidate'> {
  /** Skips the search. */
  resumedSerial: string | undefined;
  onDiscard: (() => void) | undefined;
}

export function UnpairedLockSteps({ resumedSerial, ...pairStepProps }: UnpairedLockStepsProps) {
  const [candidate, setCandidate] = useState<LockCandidate | null>(null);
  // Kept here, so that a typed serial is still there after going back from the pairing step.
  const search = useLockSearch();

  if (resumedSerial) return <PairStep {...pairStepProps} candidate={{ serial: resumedSerial }} />;
  return candidate ? (
    <PairStep {...pairStepProps} candidate={candidate} onPreviousStep={() => setCandidate(null)} />
  ) : (
    <FindStep spaceId={pairStepProps.spaceId} search={search} onFound={setCandidate} />
  );
}
