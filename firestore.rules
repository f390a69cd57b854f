rules_version = '2';

// Anything that no rule allows is refused. A client writes only its own profile's name and
// language and its own notifications' read flag; every other write is a callable function.
service cloud.firestore {
  match /databases/{database}/documents {
    // An ID token outlives a sign-out by up to an hour, so the device document decides.
    function isSignedIn() {
      let device = get(/databases/$(database)/documents/devices/$(request.auth.token.deviceId)).data;
      return device.userId == request.auth.uid && device.revokedAt == null;
    }

    function isUser(userId) {
      return request.auth.uid == userId && isSignedIn();
    }

    function getMembership(spaceId) {
      return get(/databases/$(database)/documents/memberships/$(spaceId + '_' + request.auth.uid)).data;
    }

    function isMember(spaceId) {
      return isSignedIn() && getMembership(spaceId).status == 'active';
    }

    function isManager(spaceId) {
      return isMember(spaceId) && getMembership(spaceId).role == 'manager';
    }

    function isOwnerOrManager() {
      return isUser(resource.data.userId) || isManager(resource.data.spaceId);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && changesOnly(['displayName', 'locale'])
        && request.resource.data.displayName is string
        && request.resource.data.displayName.size() <= 80
        && request.resource.data.locale in ['en', 'pt-BR'];
    }

    match /notifications/{notificationId} {
      allow read: if isUser(resource.data.userId);
      allow update: if isUser(resource.data.userId)
        && changesOnly(['read'])
        && request.resource.data.read is bool;
    }

    match /devices/{deviceId} {
      // A revoked device still reads its own document, which is how it learns to sign out.
      allow get: if request.auth.token.deviceId == deviceId;
      allow read: if isUser(resource.data.userId);
    }

    match /grants/{grantId} {
      allow read: if isOwnerOrManager() || isUser(resource.data.sharedBy);
    }

    match /memberships/{membershipId} { allow read: if isOwnerOrManager(); }
    match /bookings/{bookingId} { allow read: if isOwnerOrManager(); }
    match /creditEntries/{entryId} { allow read: if isOwnerOrManager(); }
    match /accessEvents/{eventId} { allow read: if isOwnerOrManager(); }

    match /spaces/{spaceId} { allow get: if isMember(spaceId); }
    match /doors/{doorId} { allow read: if isMember(resource.data.spaceId); }
    match /lockStates/{doorId} { allow read: if isMember(resource.data.spaceId); }
    match /rooms/{roomId} { allow read: if isMember(resource.data.spaceId); }
    match /bookingSlots/{slotId} { allow read: if isMember(resource.data.spaceId); }

    match /locks/{lockId} { allow read: if isManager(resource.data.spaceId); }
    match /roomBlocks/{blockId} { allow read: if isManager(resource.data.spaceId); }
    match /announcements/{announcementId} { allow read: if isManager(resource.data.spaceId); }
    match /auditEntries/{entryId} { allow read: if isManager(resource.data.spaceId); }
  }
}
