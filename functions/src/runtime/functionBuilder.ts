import {
  FUNCTIONS_REGION,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
} from '@soleira/domain';
import {
  onCall,
  onRequest,
  type CallableOptions,
  type CallableRequest as RawCallableRequest,
  type HttpsFunction,
  type HttpsOptions,
} from 'firebase-functions/v2/https';
import { onSchedule, type ScheduleOptions } from 'firebase-functions/v2/scheduler';

import { authenticateCaller } from './authenticateCaller';
import type { CallerContext, ServerContext } from './context';
import { parseRequest } from './parseRequest';
import { toHttpsError } from './toHttpsError';

export type HttpRequest = Parameters<HttpsFunction>[0];
export type HttpResponse = Parameters<HttpsFunction>[1];

type CallableHandler<Context, Name extends CallableName> = (
  context: Context,
  request: CallableRequest<Name>
) => Promise<CallableResponse<Name>>;
type HttpHandler = (
  context: ServerContext,
  request: HttpRequest,
  response: HttpResponse
) => Promise<void>;
type JobHandler = (context: ServerContext) => Promise<void>;

export type FunctionBuilder = ReturnType<typeof createFunctionBuilder>;

/** Turns plain handlers into Cloud Functions. */
export function createFunctionBuilder(context: ServerContext) {
  const region = FUNCTIONS_REGION;

  function buildWithErrorMapping<Response>(
    name: CallableName,
    options: CallableOptions,
    handleRequest: (request: RawCallableRequest<unknown>) => Promise<Response>
  ) {
    return onCall<unknown, Promise<Response>>({ region, ...options }, async (request) => {
      try {
        return await handleRequest(request);
      } catch (error) {
        throw toHttpsError(name, error);
      }
    });
  }

  return {
    /** A callable for a signed-in user on a device that is not revoked. */
    buildCallable<Name extends CallableName>(
      name: Name,
      handler: CallableHandler<CallerContext, Name>,
      options: CallableOptions = {}
    ) {
      return buildWithErrorMapping(name, options, async ({ auth, data }) => {
        const caller = await authenticateCaller(context, auth);
        return handler({ ...context, caller }, parseRequest(name, data));
      });
    },

    /** A callable that needs no sign-in. */
    buildPublicCallable<Name extends CallableName>(
      name: Name,
      handler: CallableHandler<ServerContext, Name>
    ) {
      return buildWithErrorMapping(name, {}, ({ data }) =>
        handler(context, parseRequest(name, data))
      );
    },

    buildHttpFunction(handler: HttpHandler, options: HttpsOptions = {}) {
      return onRequest({ region, ...options }, (request, response) =>
        handler(context, request, response)
      );
    },

    buildScheduledJob(handler: JobHandler, options: ScheduleOptions) {
      return onSchedule({ region, ...options }, () => handler(context));
    },
  };
}
