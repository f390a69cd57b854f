import { exportAccessLog } from './exportAccessLog';
import { exportCreditLedger } from './exportCreditLedger';
import { getPeople } from './getPeople';
import type { FunctionBuilder } from '../runtime/functionBuilder';

/** Each request holds a page of documents, so an instance serves few at once. */
const EXPORT_OPTIONS = { memory: '512MiB', concurrency: 4 } as const;

export function createLogFunctions(builder: FunctionBuilder) {
  return {
    exportAccessLog: builder.buildCallable('exportAccessLog', exportAccessLog, EXPORT_OPTIONS),
    exportCreditLedger: builder.buildCallable(
      'exportCreditLedger',
      exportCreditLedger,
      EXPORT_OPTIONS
    ),
    getPeople: builder.buildCallable('getPeople', getPeople),
  };
}
