import type { Channel, Grant } from '@soleira/domain';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useProximityScan } from './useProximity';
import { useOpeningServices } from '../../context/OpeningContext';
import { useRuntime } from '../../context/RuntimeContext';
import type { OpeningOutcome } from '../../services/opening/outcome';
import { logError } from '../../utils/logError';

const RESULT_DURATIONS_MS = { opened: 4_000, failed: 45_000 };

type OpeningState =
  | { status: 'idle' | 'pending'; channel?: Channel }
  | Exclude<OpeningOutcome, { status: 'cancelled' }>;

const IDLE_STATE: OpeningState = { status: 'idle' };

/** The state of one Open button. It ignores taps during an attempt and while it shows success. */
export function useDoorOpening(grant: Grant): { state: OpeningState; startOpening: () => void } {
  const { t } = useTranslation('keys');
  const { gateways } = useRuntime();
  const { openDoor } = useOpeningServices();
  const [state, setState] = useState(IDLE_STATE);
  // Two taps can arrive before the render that disables the button.
  const isBusy = useRef(false);
  useProximityScan();

  useEffect(() => {
    if (state.status !== 'opened' && state.status !== 'failed') return undefined;
    const timer = setTimeout(() => {
      isBusy.current = false;
      setState(IDLE_STATE);
    }, RESULT_DURATIONS_MS[state.status]);
    return () => clearTimeout(timer);
  }, [state]);

  async function runOpening(): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    setState({ status: 'pending' });
    const outcome = await openDoor({
      grant,
      promptMessage: t('open.prompt', { door: grant.doorName }),
      onChannel: (channel) => setState({ status: 'pending', channel }),
    });

    isBusy.current = outcome.status === 'opened';
    if (outcome.status === 'cancelled') return setState(IDLE_STATE);
    setState(outcome);
    await gateways.system.playHaptic(outcome.status === 'opened' ? 'success' : 'error');
  }

  return { state, startOpening: () => void runOpening().catch(logError) };
}
