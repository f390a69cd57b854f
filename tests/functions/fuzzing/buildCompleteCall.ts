import { requestSchemas } from '@soleira/domain';

import { buildValidCall } from '../../support/buildValidCall';
import { INITIAL_TIME } from '../../support/testServer';

const EXPORT_CURSOR = { time: INITIAL_TIME, id: '0' };

/** The lists and objects that the sample calls leave empty. */
const NESTED_FIELDS = {
  exportAccessLog: { cursor: EXPORT_CURSOR },
  exportCreditLedger: { cursor: EXPORT_CURSOR },
  updateSpace: { bookableHours: [{ weekday: 1, startMinute: 480, endMinute: 1080 }] },
  uploadAccessEvents: { receipts: ['A'.repeat(120)], reports: ['A'.repeat(120)] },
};

/** A valid call whose request has a key for every field of the schema, so that each is mutated. */
export async function buildCompleteCall(sample, name) {
  const { caller, request } = await buildValidCall(sample, name);
  const values = { ...request, ...NESTED_FIELDS[name] };
  const entries = Object.keys(requestSchemas[name].fields).map((field) => [field, values[field]]);
  return { caller, request: Object.fromEntries(entries) };
}
