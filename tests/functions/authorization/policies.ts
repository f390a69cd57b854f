const NON_MANAGER_REFUSALS = {
  'another member': 'not_manager',
  'a suspended manager': 'not_manager',
  "another space's manager": 'not_manager',
};

/**
 * Who may call each callable. `refusals` maps each signed-in caller who may not to the reason of
 * the `permission-denied`.
 */
export const POLICIES = [
  {
    description: 'anyone',
    isPublic: true,
    refusals: {},
    callableNames: ['requestCode', 'verifyCode'],
  },
  {
    description: 'any user',
    refusals: {},
    callableNames: [
      'continueDataExport',
      'deleteAccount',
      'issueOpenTokens',
      'registerPushToken',
      'removeProfilePhoto',
      'setProfilePhoto',
      'startDataExport',
      'uploadAccessEvents',
    ],
  },
  {
    description: 'an active member',
    refusals: {
      'a suspended manager': 'membership_suspended',
      'a removed manager': 'not_member',
      "another space's manager": 'not_member',
    },
    callableNames: ['createBooking', 'createShare', 'createWeeklyBookings', 'signLockTime'],
  },
  {
    description: 'the owner',
    refusals: { 'another member': 'not_owner', "the space's manager": 'not_owner' },
    callableNames: [
      'endBooking',
      'extendBooking',
      'inviteBookingGuest',
      'openDoor',
      'respondInvitation',
      'signOutDevice',
    ],
  },
  {
    description: 'the owner or a manager',
    refusals: NON_MANAGER_REFUSALS,
    callableNames: ['cancelBooking', 'revokeGrant'],
  },
  {
    description: 'a manager',
    refusals: NON_MANAGER_REFUSALS,
    callableNames: [
      'addRoomPhoto',
      'adjustCredits',
      'archiveDoor',
      'archiveRoom',
      'attachLock',
      'blockRoom',
      'createDoor',
      'createMembership',
      'createRoom',
      'exportAccessLog',
      'exportCreditLedger',
      'getPeople',
      'getSpaceSummary',
      'grantDoor',
      'grantDoorToMembers',
      'importMembers',
      'issueSetupToken',
      'pairLock',
      'removeLock',
      'removeRoomPhoto',
      'reorderRoomPhotos',
      'sendAnnouncement',
      'setGrantSchedule',
      'setMonthlyAllowance',
      'unblockRoom',
      'updateDoor',
      'updateLockSettings',
      'updateMembership',
      'updateRoom',
      'updateSpace',
    ],
  },
];
