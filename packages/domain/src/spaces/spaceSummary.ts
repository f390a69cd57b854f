import { object, type InferType } from 'yup';

import { integerField, timeField } from '../common/fields';

/** The figures on the manager home. */
export const spaceSummarySchema = object({
  /** The end of the local day to which `openingCount` and `bookingCount` apply. */
  dayEndsAt: timeField,
  /** Includes managers' test actuations. */
  openingCount: integerField,
  /** Bookings that start on that day and are not cancelled. */
  bookingCount: integerField,
  activeMemberCount: integerField,
  suspendedMemberCount: integerField,
  /** Accepted shares, without those of a booking. */
  activeShareCount: integerField,
  lastAnnouncementAt: timeField.nullable(),
});
export type SpaceSummary = InferType<typeof spaceSummarySchema>;
