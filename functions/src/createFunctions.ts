import { createAccountFunctions } from './accounts';
import { createAnnouncementFunctions } from './announcements';
import { createBookingFunctions } from './bookings';
import { createCreditFunctions } from './credits';
import { createDoorFunctions } from './doors';
import { createGrantFunctions } from './grants';
import { createLockFunctions } from './locks';
import { createLogFunctions } from './logs';
import { createMemberFunctions } from './members';
import { createNotificationFunctions } from './notifications';
import { createOpeningFunctions } from './openings';
import { createPhotoFunctions } from './photos';
import { createRoomFunctions } from './rooms';
import { createServerContext, type ServerDependencies } from './runtime/context';
import { createFunctionBuilder } from './runtime/functionBuilder';
import { createSignInFunctions } from './signIn';
import { createSpaceFunctions } from './spaces';

/** Every Cloud Function, by its deployed name. */
export function createFunctions(dependencies: ServerDependencies) {
  const builder = createFunctionBuilder(createServerContext(dependencies));
  return {
    ...createAccountFunctions(builder),
    ...createAnnouncementFunctions(builder),
    ...createBookingFunctions(builder),
    ...createCreditFunctions(builder),
    ...createDoorFunctions(builder),
    ...createGrantFunctions(builder),
    ...createLockFunctions(builder),
    ...createLogFunctions(builder),
    ...createMemberFunctions(builder),
    ...createNotificationFunctions(builder),
    ...createOpeningFunctions(builder),
    ...createPhotoFunctions(builder),
    ...createRoomFunctions(builder),
    ...createSignInFunctions(builder),
    ...createSpaceFunctions(builder),
  };
}
