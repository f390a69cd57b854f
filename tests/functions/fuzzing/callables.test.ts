import { inspect } from 'node:util';

import { isErrorReason, requestSchemas } from '@soleira/domain';
import fc from 'fast-check';

import { buildCompleteCall } from './buildCompleteCall';
import { applyMutation, listFieldPaths, mutationArbitrary } from './mutations';
import { insertSampleSpace } from '../../../dev/fixtures/sampleCalls';
import { createTestServer } from '../../support/testServer';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS_PER_FIELD ?? 10);
const MAX_ERROR_MESSAGE_LENGTH = 1000;

describe.each(Object.keys(requestSchemas))('%s', (name) => {
  /** Sends what `buildRequest` makes of a valid request and each value of `arbitrary`. */
  async function expectSuccessOrRefusal(arbitrary, buildRequest) {
    const server = createTestServer();
    const setUpCall = async () => buildCompleteCall(await insertSampleSpace(server), name);
    let validCall = await setUpCall();

    const property = fc.asyncProperty(arbitrary, async (value) => {
      const request = buildRequest(validCall.request, value);
      const [result] = await Promise.allSettled([server.callAs(validCall.caller, name, request)]);
      // After a success, the same request would only reach the handler's check for a repeat.
      if (result.status === 'fulfilled') validCall = await setUpCall();
      else assertClearRefusal(result.reason, request);
    });
    const numRuns = RUNS_PER_FIELD * listFieldPaths(validCall.request).length;
    await fc.assert(property, { seed: SEED, numRuns, endOnFailure: true });
  }

  it('accepts or clearly refuses arbitrary JSON', () =>
    expectSuccessOrRefusal(fc.jsonValue(), (_validRequest, json) => json));

  it('accepts or clearly refuses a valid request with one hostile field', () =>
    expectSuccessOrRefusal(mutationArbitrary, applyMutation));
});

function assertClearRefusal({ code, details, message }, request) {
  if (isErrorReason(details?.reason) && message.length <= MAX_ERROR_MESSAGE_LENGTH) return;
  const summary = inspect({ code, message, request }, { maxStringLength: 200, maxArrayLength: 5 });
  throw new Error(`Expected a refusal with a reason and a short message, received ${summary}`);
}
