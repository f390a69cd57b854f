import { parseArgs } from 'node:util';

import {
  createEnumField,
  nameField,
  phoneField,
  requireMobilePhone,
  SPACE_KINDS,
} from '@soleira/domain';
import { initializeApp } from 'firebase-admin/app';
import { object, string } from 'yup';

import { createFirestore } from '../functions/src/firestore/createFirestore';
import { createSpace } from '../functions/src/spaces/createSpace';

const USAGE =
  'Usage: npm run create-space -- --project ID --name NAME --timezone ZONE ' +
  '--manager-phone PHONE --manager-name NAME [--kind residential]';

const optionsSchema = object({
  project: string().required().label('--project'),
  name: nameField.label('--name'),
  timezone: string().required().label('--timezone'),
  'manager-phone': phoneField.label('--manager-phone'),
  'manager-name': nameField.label('--manager-name'),
  kind: createEnumField(SPACE_KINDS).label('--kind'),
});

function resolveTimezone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch (cause) {
    const message = `--timezone must be an IANA name such as America/Sao_Paulo, received "${timeZone}"`;
    throw new Error(message, { cause });
  }
}

async function runCommand(): Promise<void> {
  const { values } = parseArgs({
    options: {
      project: { type: 'string' },
      name: { type: 'string' },
      timezone: { type: 'string' },
      'manager-phone': { type: 'string' },
      'manager-name': { type: 'string' },
      kind: { type: 'string', default: 'coworking' },
    },
  });
  const options = optionsSchema.validateSync(values);
  const newSpace = {
    name: options.name,
    kind: options.kind,
    timezone: resolveTimezone(options.timezone),
    managerPhone: requireMobilePhone('--manager-phone', options['manager-phone']),
    managerName: options['manager-name'],
  };

  // Firebase reserves the `demo-` prefix for projects that exist only in the emulators.
  if (options.project.startsWith('demo-')) {
    process.env.FIRESTORE_EMULATOR_HOST ??= '127.0.0.1:8080';
    process.env.METADATA_SERVER_DETECTION = 'none';
  }
  const firestore = createFirestore(initializeApp({ projectId: options.project }));
  const { space, manager } = await createSpace(firestore, newSpace, Date.now());

  console.log(`Created ${space.name}. Its manager signs in with ${manager.phone}. Space id:`);
  console.log(space.id);
}

runCommand().catch((error: unknown) => {
  console.error(`${error instanceof Error ? error.message : String(error)}\n${USAGE}`);
  process.exitCode = 1;
});
