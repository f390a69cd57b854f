import type { InferType, Schema } from 'yup';

import { accountRequestSchemas, type AccountResponses } from './accounts/api';
import { announcementRequestSchemas, type AnnouncementResponses } from './announcements/api';
import { bookingErrorCodes, bookingRequestSchemas, type BookingResponses } from './bookings/api';
import { commonErrorCodes } from './common/errorCodes';
import { creditErrorCodes, creditRequestSchemas, type CreditResponses } from './credits/api';
import { doorErrorCodes, doorRequestSchemas, type DoorResponses } from './doors/api';
import { grantErrorCodes, grantRequestSchemas, type GrantResponses } from './grants/api';
import { grantDenialErrorCodes } from './grants/validity';
import { lockErrorCodes, lockRequestSchemas, type LockResponses } from './locks/api';
import { logErrorCodes, logRequestSchemas, type LogResponses } from './logs/api';
import { memberErrorCodes, memberRequestSchemas, type MemberResponses } from './members/api';
import { notificationRequestSchemas, type NotificationResponses } from './notifications/api';
import { openingErrorCodes, openingRequestSchemas, type OpeningResponses } from './openings/api';
import { photoErrorCodes } from './photos/photo';
import { roomErrorCodes, roomRequestSchemas, type RoomResponses } from './rooms/api';
import { signInErrorCodes, signInRequestSchemas, type SignInResponses } from './signIn/api';
import { spaceErrorCodes, spaceRequestSchemas, type SpaceResponses } from './spaces/api';

export const FUNCTIONS_REGION = 'southamerica-east1';

const schemas = {
  ...accountRequestSchemas,
  ...announcementRequestSchemas,
  ...bookingRequestSchemas,
  ...creditRequestSchemas,
  ...doorRequestSchemas,
  ...grantRequestSchemas,
  ...lockRequestSchemas,
  ...logRequestSchemas,
  ...memberRequestSchemas,
  ...notificationRequestSchemas,
  ...openingRequestSchemas,
  ...roomRequestSchemas,
  ...signInRequestSchemas,
  ...spaceRequestSchemas,
};

type Responses = AccountResponses &
  AnnouncementResponses &
  BookingResponses &
  CreditResponses &
  DoorResponses &
  GrantResponses &
  LockResponses &
  LogResponses &
  MemberResponses &
  NotificationResponses &
  OpeningResponses &
  RoomResponses &
  SignInResponses &
  SpaceResponses;

export type CallableName = keyof typeof schemas;
export type CallableRequest<Name extends CallableName> = InferType<(typeof schemas)[Name]>;
export type CallableResponse<Name extends CallableName> = Responses[Name];

export const requestSchemas: {
  [Name in CallableName]: Pick<Schema<CallableRequest<Name>>, 'validateSync'>;
} = schemas;

/** The `HttpsError` code of each error reason. */
export const errorCodes = {
  ...commonErrorCodes,
  ...grantDenialErrorCodes,
  ...photoErrorCodes,
  ...bookingErrorCodes,
  ...creditErrorCodes,
  ...doorErrorCodes,
  ...grantErrorCodes,
  ...lockErrorCodes,
  ...logErrorCodes,
  ...memberErrorCodes,
  ...openingErrorCodes,
  ...roomErrorCodes,
  ...signInErrorCodes,
  ...spaceErrorCodes,
};
export type ErrorReason = keyof typeof errorCodes;

export function isErrorReason(value: unknown): value is ErrorReason {
  return typeof value === 'string' && Object.hasOwn(errorCodes, value);
}
