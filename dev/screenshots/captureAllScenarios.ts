import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { DEV_PROJECT_ID } from '../emulatorConfig';

const scenarioFileNames = readdirSync(path.join(__dirname, 'scenarios'));
const { values: options } = parseArgs({
  options: {
    scenario: {
      type: 'string',
      multiple: true,
      default: scenarioFileNames.map((fileName) => path.parse(fileName).name),
    },
    size: { type: 'string', default: '390x844' },
  },
});

// The Firestore emulator queues messages for every browser connection that it ever had, and stalls
// after a few scenarios. Each one therefore gets new emulators.
for (const name of options.scenario) {
  const command = `tsx dev/screenshots/captureScreenshots.ts --scenario ${name} --size ${options.size}`;
  const projectOptions = ['--config', 'firebase.dev.json', '--project', DEV_PROJECT_ID];
  const { status, error } = spawnSync(
    'firebase',
    [...projectOptions, 'emulators:exec', '--log-verbosity', 'QUIET', command],
    { stdio: 'inherit', env: { ...process.env, METADATA_SERVER_DETECTION: 'none' } }
  );
  if (error) throw error;
  if (status !== 0) process.exitCode = 1;
}
