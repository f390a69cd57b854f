import { execFileSync, spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { formatPhone } from '@soleira/domain';

import firebaseConfig from '../../firebase.dev.json';
import { DEV_PROJECT_ID, DEV_SERVER_PORT, LOOPBACK_HOST } from '../emulatorConfig';
import { createEmulatorContext } from '../fixtures/emulatorContext';
import { SAMPLE_WIFI_NETWORK, type LockSimulator } from '../lockSimulator';
import { seedEmulators } from '../seed/seedEmulators';
import { startDevServer } from '../server/startDevServer';

const LAN_CONFIG_PATH = 'firebase.lan.json';
const ALL_INTERFACES_HOST = '0.0.0.0';

const stopCallbacks = new Map<ChildProcess, () => void>();
const simulators: LockSimulator[] = [];
let isStopping = false;

function stopEnvironment(): void {
  // The Functions emulator exits only when no lock's poll is open.
  for (const simulator of simulators) void simulator.stopSync();
  if (!isStopping) stopCallbacks.forEach((stopChild) => stopChild());
  isStopping = true;
  if (stopCallbacks.size === 0) process.exit();
}

function reportFailure(error: unknown): void {
  console.error(error);
  process.exitCode = 1;
  stopEnvironment();
}

/** When any child exits, the whole environment stops. */
function startChild(command: string, parameters: string[], options: SpawnOptions): ChildProcess {
  const env = { ...process.env, METADATA_SERVER_DETECTION: 'none', EXPO_OFFLINE: '1' };
  const child = spawn(command, parameters, { env, ...options });
  const { pid } = child;
  child.on('error', (cause) =>
    reportFailure(
      new Error(`Could not start ${command}; see the README's prerequisites`, { cause })
    )
  );
  // A negative id signals the child's process group.
  if (pid) stopCallbacks.set(child, () => process.kill(options.detached ? -pid : pid, 'SIGINT'));
  child.on('exit', (exitCode) => {
    stopCallbacks.delete(child);
    if (!isStopping) process.exitCode = exitCode ?? 0;
    stopEnvironment();
  });
  return child;
}

function startEmulators(configPath: string): Promise<void> {
  // Detached, so that Ctrl-C reaches it once: a second signal would orphan the Firestore emulator.
  const { stdout } = startChild(
    'firebase',
    ['emulators:start', '--config', configPath, '--project', DEV_PROJECT_ID],
    {
      detached: true,
      stdio: ['ignore', 'pipe', 'inherit'],
    }
  );
  return new Promise((resolve) => {
    if (!stdout) return;
    createInterface(stdout).on('line', (line) => {
      if (/error/i.test(line)) console.error(line);
      if (line.includes('All emulators ready')) resolve();
    });
  });
}

async function startEnvironment(): Promise<void> {
  const { lan: isOpenToLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const host = isOpenToLan ? ALL_INTERFACES_HOST : LOOPBACK_HOST;
  if (isOpenToLan)
    writeFileSync(LAN_CONFIG_PATH, JSON.stringify(firebaseConfig).replaceAll(LOOPBACK_HOST, host));

  console.log('Starting the emulators; their full log is firebase-debug.log.');
  const buildParameters = ['run', '--silent', 'build:dev-functions'];
  execFileSync('npm', buildParameters, { stdio: 'inherit' });
  startChild('npm', [...buildParameters, '--', '--watch=forever'], {
    detached: true,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  await startEmulators(isOpenToLan ? LAN_CONFIG_PATH : 'firebase.dev.json');

  const context = createEmulatorContext();
  const { lockSite, logins } = await seedEmulators(context);
  simulators.push(...lockSite.locks.map(({ simulator }) => simulator));
  await startDevServer({
    context,
    lockSite,
    logins,
    host,
    port: DEV_SERVER_PORT,
  });

  console.log('\nTest logins. The dev panel, at the right edge of the app, shows each SMS code.');
  for (const { phone, description } of logins)
    console.log(`  ${formatPhone(phone)}  ${description}`);
  console.log(
    `Simulated Wi-Fi: "${SAMPLE_WIFI_NETWORK.ssid}", password "${SAMPLE_WIFI_NETWORK.password}"`
  );
  console.log('Browser preview: http://localhost:8081\n');
  startChild(
    'expo',
    ['start', 'dev', '--dev-client', '--scheme', 'soleira', isOpenToLan ? '--lan' : '--localhost'],
    { stdio: 'inherit' }
  );
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopEnvironment);
startEnvironment().catch(reportFailure);
