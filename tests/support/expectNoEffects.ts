import { listAllDocuments } from './listAllDocuments';

async function readServerState(server) {
  const documents = await listAllDocuments(server);
  return {
    documents: Object.fromEntries(
      documents.map((document) => [document.ref.path, document.data()])
    ),
    messages: [...server.smsMessages, ...server.pushMessages],
  };
}

/** Expects `execute` to change no document and to send no message. */
export async function expectNoEffects(server, execute) {
  const initialState = await readServerState(server);
  await execute();
  expect(await readServerState(server)).toEqual(initialState);
}
