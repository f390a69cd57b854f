import { number } from 'yup';

import { findViolations } from './invariants';
import { generateOpeningPlans } from './openingPlans';
import { runOpenings } from './runOpenings';

const OPENINGS_PER_SPACE = 250;
const SPACE_TIMEOUT_MS = 600_000;

function readIntegerVariable(name, defaultValue) {
  const schema = number().integer().positive().default(defaultValue).label(name);
  return schema.validateSync(process.env[name]);
}

const totalOpeningCount = readIntegerVariable('FAULT_RUN_OPENINGS', OPENINGS_PER_SPACE);
const firstSeed = readIntegerVariable('FAULT_RUN_SEED', 1);
const runs = Array.from(
  { length: Math.ceil(totalOpeningCount / OPENINGS_PER_SPACE) },
  (_, index) => ({
    seed: firstSeed + index,
    openingCount: Math.min(OPENINGS_PER_SPACE, totalOpeningCount - index * OPENINGS_PER_SPACE),
  })
);

const counts = { outcomes: {}, actuations: {}, faults: {}, violations: {} };

function addCount(group, name, count = 1) {
  counts[group][name] = (counts[group][name] ?? 0) + count;
}

function countTap({ outcome, actuations }) {
  const { status, channel, reason } = outcome;
  addCount('outcomes', status === 'opened' ? `opened_${channel}` : (reason ?? status));
  actuations.forEach((actuation) => addCount('actuations', actuation.outcome));
}

afterAll(() => {
  if (process.env.FAULT_RUN_OPENINGS) process.stdout.write(`${JSON.stringify(counts, null, 2)}\n`);
});

it.each(runs)(
  'keeps every invariant in $openingCount openings with the faults of seed $seed',
  async ({ seed, openingCount }) => {
    const plans = generateOpeningPlans(seed, openingCount);

    const run = await runOpenings(plans, (fault) => addCount('faults', fault));

    const violations = Object.entries(findViolations(run));
    run.taps.slice(0, openingCount).forEach(countTap);
    violations.forEach(([name, items]) => addCount('violations', name, items.length));
    expect(violations.filter(([, items]) => items.length > 0)).toEqual([]);
    // A door that never opens would also keep the invariants.
    const openedTaps = run.taps.filter(({ outcome }) => outcome.status === 'opened');
    expect(openedTaps.length).toBeGreaterThan(openingCount / 5);
  },
  SPACE_TIMEOUT_MS
);
