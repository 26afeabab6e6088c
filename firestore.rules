rules_version = '2';

// Everything that is not allowed here is denied. The server bypasses these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function changesOnly(fieldNames) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fieldNames);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, 0, maxLength);
    }

    function isOptionalTime(value) {
      return value == null || value is int;
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && changesOnly(['name', 'phone', 'pushEnabled', 'registrationAlertsEnabled', 'messageEmailsEnabled'])
        && isText(request.resource.data.name, 1, 120)
        && isOptionalText(request.resource.data.phone, 40)
        && request.resource.data.pushEnabled is bool
        && request.resource.data.registrationAlertsEnabled is bool
        && request.resource.data.messageEmailsEnabled is bool;
    }

    match /plans/{userId} {
      allow get: if isUser(userId);
    }

    match /notifications/{notificationId} {
      allow read: if isUser(resource.data.userId);
      allow update: if isUser(resource.data.userId)
        && changesOnly(['deliveredAt', 'readAt'])
        && isOptionalTime(request.resource.data.deliveredAt)
        && isOptionalTime(request.resource.data.readAt);
    }

    // Guest Home finds an account's events with a collection group query.
    match /{path=**}/guestAccounts/{accountId} {
      allow read: if isUser(resource.data.userId);
    }

    match /events/{eventId} {
      function getEvent() {
        return get(/databases/$(database)/documents/events/$(eventId)).data;
      }

      function getAccountPath() {
        return /databases/$(database)/documents/events/$(eventId)/guestAccounts/$(request.auth.uid);
      }

      // The subcollections of an event that is marked for deletion are hidden from everyone.
      function isHost() {
        return isUser(getEvent().hostId) && getEvent().deletedAt == null;
      }

      function isAnyGuest() {
        return request.auth != null && exists(getAccountPath()) && getEvent().deletedAt == null;
      }

      function isGuest(guestId) {
        return isAnyGuest() && guestId in get(getAccountPath()).data.guestIds;
      }

      function isAdmittedAt(guestIds, index) {
        return guestIds.size() > index
          && exists(/databases/$(database)/documents/events/$(eventId)/guests/$(guestIds[index]));
      }

      // Excludes waiting parties. Rules have no loop, so this tests an account's first three registrations.
      function isAdmittedGuest() {
        let guestIds = get(getAccountPath()).data.guestIds;
        return isAnyGuest() && (isAdmittedAt(guestIds, 0) || isAdmittedAt(guestIds, 1) || isAdmittedAt(guestIds, 2));
      }

      // The delay equals LOCK_DELAY_MS in the domain package.
      function getLockTime(event) {
        return event.endAt + 12 * 60 * 60 * 1000;
      }

      function canHostEdit() {
        return isHost() && request.time.toMillis() < getLockTime(getEvent());
      }

      // A check-in that was made before the event ended may sync at any later time.
      function isCheckInTimeAllowed(checkInAt, event) {
        return request.time.toMillis() < getLockTime(event) || checkInAt == null || checkInAt < getLockTime(event);
      }

      allow read: if isUser(resource.data.hostId);
      allow get: if isAnyGuest();
      allow update: if isHost()
        && changesOnly(['firstCheckInAt'])
        && isOptionalTime(request.resource.data.firstCheckInAt)
        && isCheckInTimeAllowed(request.resource.data.firstCheckInAt, resource.data);

      match /guests/{guestId} {
        function isValidCheckIn(guest) {
          return guest.scans is map
            && guest.scans.size() <= 200
            && guest.scans.keys().hasAll(resource.data.scans.keys())
            && isOptionalTime(guest.checkedInAt)
            && isOptionalText(guest.checkedInBy, 120)
            && guest.arrivedCount is int
            && guest.arrivedCount >= 0
            && guest.arrivedCount <= 10;
        }

        allow read: if isHost();
        allow get: if isGuest(guestId);
        allow update: if isHost()
          && changesOnly(['scans', 'checkedInAt', 'checkedInBy', 'arrivedCount'])
          && isValidCheckIn(request.resource.data)
          && isCheckInTimeAllowed(request.resource.data.checkedInAt, getEvent());
      }

      match /waitlist/{guestId} {
        allow read: if isHost();
        allow get: if isGuest(guestId);
      }

      match /threads/{guestId} {
        allow read: if isHost();
        allow get: if isGuest(guestId);

        match /messages/{messageId} {
          allow read: if isHost() || isGuest(guestId);
        }
      }

      match /{collectionName}/{documentId} {
        allow read: if collectionName in ['categories', 'counters', 'guestNotes', 'revokedTickets'] && isHost();

        // While tickets are held, the plan is the host's draft.
        allow read: if collectionName in ['tables', 'landmarks']
          && (isHost() || (isAdmittedGuest() && !getEvent().ticketsHeld));
      }

      match /files/{fileId} {
        allow read: if isHost() || isAdmittedGuest();
        allow update: if canHostEdit() && changesOnly(['name']) && isText(request.resource.data.name, 1, 120);
      }

      match /seatingRules/{ruleId} {
        function isValidRule(rule) {
          return rule.keys().hasOnly(['id', 'type', 'guestIds'])
            && rule.id == ruleId
            && rule.type in ['together', 'apart']
            && rule.guestIds is list
            && rule.guestIds.size() == 2
            && isText(rule.guestIds[0], 1, 128)
            && isText(rule.guestIds[1], 1, 128)
            && rule.guestIds[0] != rule.guestIds[1];
        }

        allow read: if isHost();
        allow create, update: if canHostEdit() && isValidRule(request.resource.data);
        allow delete: if canHostEdit();
      }

      match /checkInConflicts/{conflictId} {
        function isValidConflict(conflict) {
          return conflict.keys().hasOnly([
              'id', 'type', 'guestId', 'guestName', 'email', 'phone',
              'scannedAt', 'arrivedCount', 'deviceName', 'reason', 'resolvedAt'
            ])
            && conflict.id == conflictId
            && conflict.type in ['doubleEntry', 'revokedTicket', 'deletedGuest', 'refusedWalkIn', 'refusedScan']
            && isText(conflict.guestId, 1, 128)
            && isText(conflict.guestName, 0, 120)
            && isOptionalText(conflict.get('email', null), 254)
            && isOptionalText(conflict.get('phone', null), 40)
            && conflict.scannedAt is int
            && conflict.arrivedCount is int
            && isText(conflict.deviceName, 0, 120)
            && isOptionalText(conflict.reason, 64)
            && isOptionalTime(conflict.resolvedAt);
        }

        allow read: if isHost();
        allow create, update: if isHost() && isValidConflict(request.resource.data);
      }
    }
  }
}
