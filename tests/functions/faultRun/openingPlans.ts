import { DAY_MS, MINUTE_MS } from '@soleira/domain';
import fc from 'fast-check';

/** Takes `[weight, value]` pairs. */
function pickByWeight(...entries) {
  return fc.oneof(...entries.map(([weight, value]) => ({ weight, arbitrary: fc.constant(value) })));
}

function pickWithPercentage(percentage, values, defaultValue = null) {
  const entries = values.map((value) => [percentage, value]);
  return pickByWeight([(100 - percentage) * values.length, defaultValue], ...entries);
}

const pickFlag = (percentage) => pickWithPercentage(percentage, [true], false);
const CLOCK_SKEWS_MS = [-2 * DAY_MS, -5 * MINUTE_MS, 5 * MINUTE_MS, 2 * DAY_MS];

const openingPlan = fc.record({
  elapsedMs: pickByWeight([120, MINUTE_MS], [79, 20 * MINUTE_MS], [1, DAY_MS]),
  phoneIndex: pickByWeight([35, 0], [30, 1], [25, 2], [5, 3], [5, 4]),
  doorIndex: fc.constantFrom(0, 1),
  mtu: fc.constantFrom(23, 185),
  isOnline: pickFlag(15),
  revokesGrant: pickFlag(2),
  /** The app tries three connections, and then the internet. */
  failedConnectionCount: pickByWeight([87, 0], [5, 1], [3, 2], [5, 3]),
  linkFault: pickWithPercentage(50, [
    'frame_dropped',
    'frame_repeated',
    'frame_corrupted',
    'disconnect',
    'app_restart',
    'lock_restart',
  ]),
  /** Where `linkFault` strikes, as a percentage of a typical connection's packets. */
  linkFaultPosition: fc.nat(99),
  corruptedBitIndex: fc.nat(9999),
  repeatsRequest: pickFlag(10),
  callFault: pickWithPercentage(30, [
    'request_lost',
    'request_delayed',
    'request_repeated',
    'response_lost',
  ]),
  pollFault: pickWithPercentage(50, [
    'poll_request_lost',
    'poll_response_lost',
    'poll_response_corrupted',
    'lock_restart',
  ]),
  faultyPollIndex: fc.nat(1),
  isWifiDown: pickFlag(10),
  isJammed: pickFlag(3),
  phoneClockSkewMs: pickWithPercentage(8, CLOCK_SKEWS_MS, 0),
  lockClockSkewMs: pickWithPercentage(3, CLOCK_SKEWS_MS, 0),
});

const internetOpeningPlan = openingPlan.map((plan) => ({
  ...plan,
  doorIndex: 0,
  isOnline: true,
  failedConnectionCount: 3,
}));

/** Who taps Open at which door, and what goes wrong. Equal seeds give equal plans. */
export function generateOpeningPlans(seed, openingCount) {
  const plan = fc.oneof(
    { weight: 85, arbitrary: openingPlan },
    { weight: 15, arbitrary: internetOpeningPlan }
  );
  return fc.sample(plan, { seed, numRuns: openingCount, unbiased: true });
}
