import { once } from 'node:events';

import express from 'express';
import type { Firestore } from 'firebase-admin/firestore';

import type { DevOverview, LockSummary, LockUpdate, TestLogin } from './api';
import { attachBluetoothBridge } from './bluetoothBridge';
import { listPushMessages, sendTestPushMessage } from './pushMessages';
import type { ServerContext } from '../../functions/src/runtime/context';
import { SMS_COLLECTION } from '../functions/fakeSenders';
import type { LocalLockSite, SiteLock } from '../lockSite/createLocalLockSite';

interface DevServerOptions {
  context: ServerContext;
  lockSite: LocalLockSite;
  logins: TestLogin[];
  host: string;
  /** 0 selects a free port. */
  port: number;
}

function summarizeLock({ simulator, label, distance }: SiteLock): LockSummary {
  const { serial, faults, actuations } = simulator;
  const { clockOffsetMs } = simulator.getStatus();
  return { serial, label, distance, faults, clockOffsetMs, actuationCount: actuations.length };
}

function updateLock(lock: SiteLock, { distance, faults, clockOffsetMs, action }: LockUpdate): void {
  if (distance) lock.distance = distance;
  if (faults) Object.assign(lock.simulator.faults, faults);
  if (clockOffsetMs !== undefined) lock.simulator.setClockOffset(clockOffsetMs);
  if (action) lock.simulator[action]();
}

async function findLastSms(firestore: Firestore): Promise<DevOverview['lastSms']> {
  const {
    docs: [message],
  } = await firestore.collection(SMS_COLLECTION).orderBy('sentAt', 'desc').limit(1).get();
  return message ? { phone: message.get('phone'), text: message.get('text') } : null;
}

/** Serves the simulated locks, the fake push messages and the dev panel's data to every phone. */
export async function startDevServer({ context, lockSite, logins, host, port }: DevServerOptions) {
  const app = express().use(express.json(), (_request, response, next) => {
    response.set({ 'access-control-allow-origin': '*', 'access-control-allow-headers': '*' });
    next();
  });

  app.get('/overview', async (_request, response) => {
    const lastSms = await findLastSms(context.firestore);
    response.json({
      logins,
      lastSms,
      locks: lockSite.locks.map(summarizeLock),
    } satisfies DevOverview);
  });
  app.get('/signals', async (_request, response) => {
    response.json(await lockSite.listSignals());
  });
  app.post('/locks/:serial', (request, response) => {
    updateLock(lockSite.getLock(request.params.serial), request.body);
    response.json({});
  });
  app.post('/local-requests', (request, response) =>
    lockSite.postLocalRequest(request.body).then(
      (body) => response.json(body),
      () => response.sendStatus(502)
    )
  );
  app.post('/push-messages', async (request, response) => {
    response.json(await listPushMessages(context, request.body.token));
  });
  app.post('/push-messages/test', async (request, response) => {
    await sendTestPushMessage(context, request.body.token);
    response.json(await listPushMessages(context, request.body.token));
  });

  const server = app.listen(port, host);
  await once(server, 'listening');
  attachBluetoothBridge(server, lockSite);
  return server;
}
