import { adjustCredits } from './adjustCredits';
import { renewAllowances } from './renewAllowances';
import { setMonthlyAllowance } from './setMonthlyAllowance';
import type { FunctionBuilder } from '../runtime/functionBuilder';

export function createCreditFunctions(builder: FunctionBuilder) {
  return {
    adjustCredits: builder.buildCallable('adjustCredits', adjustCredits),
    setMonthlyAllowance: builder.buildCallable('setMonthlyAllowance', setMonthlyAllowance),
    renewAllowances: builder.buildScheduledJob(renewAllowances, {
      // Midnight falls on a quarter hour of UTC in every time zone.
      schedule: '*/15 * * * *',
      timeoutSeconds: 540,
    }),
  };
}
