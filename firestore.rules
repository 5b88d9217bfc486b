rules_version = '2';

// Whatever is not matched here is denied, and is reachable by functions alone.
service cloud.firestore {
  match /databases/{database}/documents {
    function getUserPath(userId) {
      return /databases/$(database)/documents/users/$(userId);
    }

    function isValidSession(user, authTime) {
      return authTime >= user.sessionsValidAfter && !(authTime in user.get('revokedAuthTimes', []));
    }

    // Fails once the account is deleted or this device's session is ended.
    function isSignedIn() {
      return request.auth != null
        && isValidSession(get(getUserPath(request.auth.uid)).data, request.auth.token.auth_time);
    }

    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId && isSignedIn();
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isRequiredText(value, maxLength) {
      return isText(value, maxLength) && value.size() > 0;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    // Rules cannot loop, so the length of the items is checked in total. `join` converts numbers
    // and null to text, so only strings equal their copies after `split`.
    function isTextList(value, maxCount, maxItemLength) {
      return value is list && value.size() <= maxCount
        && value.join('').size() <= value.size() * maxItemLength
        && value.toSet().hasOnly(value.join('\u001F').split('\u001F').concat(['']).toSet());
    }

    function getDatePattern() {
      return '\\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])';
    }

    function isTime(value) {
      return value.matches(getDatePattern() + 'T([01]\\d|2[0-3]):[0-5]\\d:[0-5]\\d(\\.\\d{1,3})?Z');
    }

    function isOptionalTime(value) {
      return value == null || isTime(value);
    }

    function isOptionalDate(value) {
      return value == null || value.matches(getDatePattern());
    }

    // The pattern of `documentIdSchema`: functions use these values as path segments.
    function isId(value) {
      return value.matches('[A-Za-z0-9][\\w-]{0,199}');
    }

    function isOptionalId(value) {
      return value == null || isId(value);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    match /users/{userId} {
      function isValidCard(card) {
        return card.keys().hasOnly(['color', 'layout', 'email', 'phone', 'links', 'publishedFields'])
          && isText(card.color, 40) && isText(card.layout, 40)
          && isText(card.email, 254) && isText(card.phone, 60) && isTextList(card.links, 10, 500)
          && (card.publishedFields == null || isTextList(card.publishedFields, 20, 40));
      }

      function isValidUser(data) {
        return isText(data.name, 200) && isText(data.title, 200) && isText(data.company, 200)
          && isOptionalText(data.sector, 40) && isOptionalText(data.region, 2)
          && isText(data.locale, 10) && isText(data.timeZone, 60)
          && data.isDiscoverable is bool && data.isAttendanceVisible is bool
          && data.isUnreadEmailEnabled is bool && isValidCard(data.card);
      }

      function isTombstone(data) {
        return data.keys().hasOnly(['deletedAt', 'revision'])
          && isTime(data.deletedAt) && data.revision is int;
      }

      function isRecord(data, fields) {
        return data.keys().hasOnly(fields.concat(['revision', 'conflicts'])) && data.revision is int
          && data.get('conflicts', []) is list && data.get('conflicts', []).size() <= 100;
      }

      allow get: if isOwner(userId);
      allow update: if isOwner(userId)
        && changesOnly(['name', 'title', 'company', 'sector', 'region', 'locale', 'timeZone',
                        'isDiscoverable', 'isAttendanceVisible', 'isUnreadEmailEnabled', 'card'])
        && isValidUser(request.resource.data);

      match /{collection}/{recordId} {
        allow read: if isOwner(userId)
          && collection in ['sync', 'contacts', 'interactions', 'followUps', 'groups', 'customEvents',
                            'attendance', 'blockedUsers', 'dismissedSuggestions', 'usage', 'companyInfo',
                            'crmLinks', 'crmExports', 'reports', 'cardReplies', 'conversationSummaries'];
      }

      // The increment of `revision` is not checked: a lost race would look like a refusal.
      match /sync/state {
        function isValidState(data) {
          return data.keys().hasOnly(['revision', 'collectionRevisions', 'appliedSequences'])
            && data.revision is int
            && data.collectionRevisions is map && data.collectionRevisions.size() <= 50
            && data.appliedSequences is map && data.appliedSequences.size() <= 5000;
        }

        allow update: if isOwner(userId) && isValidState(request.resource.data);
      }

      match /contacts/{contactId} {
        function isValidContact(data) {
          return isRecord(data, ['fullName', 'title', 'company', 'emails', 'phones', 'website', 'notes',
                                 'cardText', 'sector', 'priority', 'eventId', 'groupId', 'metAt',
                                 'lastInteractionAt', 'source', 'scanDay', 'remindAt', 'importId',
                                 'createdAt', 'memberUserId'])
            && isRequiredText(data.fullName, 200) && isText(data.title, 200) && isText(data.company, 200)
            && isTextList(data.emails, 50, 254) && isTextList(data.phones, 50, 60)
            && isText(data.website, 500) && isText(data.notes, 20000) && isText(data.cardText, 5000)
            && isOptionalText(data.sector, 40) && data.priority is bool
            && isOptionalId(data.eventId) && isOptionalId(data.groupId) && isOptionalId(data.importId)
            && isOptionalTime(data.metAt) && isOptionalTime(data.lastInteractionAt)
            && isOptionalTime(data.remindAt) && isTime(data.createdAt)
            && data.source in ['scan', 'manual', 'import'] && isOptionalDate(data.scanDay);
        }

        function getStoredValue(field) {
          return resource == null ? null : resource.data.get(field, null);
        }

        function isUncountedScan(data) {
          return data.source == 'scan' && getStoredValue('source') != 'scan'
            && !(contactId in get(/databases/$(database)/documents/users/$(userId)/usage/$(data.scanDay)).data.scanIds);
        }

        function isAllowedContact(data) {
          return isValidContact(data) && !isUncountedScan(data)
            && getStoredValue('deletedAt') == null
            && data.get('memberUserId', null) == getStoredValue('memberUserId');
        }

        allow create, update: if isOwner(userId)
          && (isTombstone(request.resource.data) || isAllowedContact(request.resource.data));
      }

      match /contactDeletions/{deletionId} {
        allow create: if isOwner(userId)
          && request.resource.data.keys().hasOnly(['contactIds'])
          && isTextList(request.resource.data.contactIds, 500, 200);
      }

      match /interactions/{interactionId} {
        function isValidInteraction(data) {
          return isRecord(data, ['contactId', 'kind', 'at', 'eventId', 'topic', 'nextStep', 'note'])
            && isId(data.contactId) && data.kind in ['meeting', 'email', 'message', 'note']
            && isTime(data.at) && isOptionalId(data.eventId)
            && isText(data.topic, 500) && isText(data.nextStep, 500) && isText(data.note, 5000);
        }

        allow create, update: if isOwner(userId)
          && (isTombstone(request.resource.data) || isValidInteraction(request.resource.data));
      }

      match /followUps/{followUpId} {
        function isValidFollowUp(data) {
          return isRecord(data, ['contactId', 'kind', 'interactionId', 'otherContactId', 'subject', 'body',
                                 'status', 'sentAt', 'tone', 'locale', 'variant', 'isEdited', 'createdAt'])
            && isId(data.contactId) && data.kind in ['followUp', 'reconnect', 'introduction']
            && isOptionalId(data.interactionId) && isOptionalId(data.otherContactId)
            && isText(data.subject, 1000) && isText(data.body, 20000)
            && data.status in ['draft', 'skipped', 'sent'] && isOptionalTime(data.sentAt)
            && isText(data.tone, 20) && isText(data.locale, 10) && data.variant is int
            && data.isEdited is bool && isTime(data.createdAt);
        }

        allow create, update: if isOwner(userId)
          && (isTombstone(request.resource.data) || isValidFollowUp(request.resource.data));
      }

      match /groups/{groupId} {
        function isValidGroup(data) {
          return isRecord(data, ['name', 'color', 'icon'])
            && isRequiredText(data.name, 100) && isText(data.color, 40) && isText(data.icon, 60);
        }

        allow create, update: if isOwner(userId)
          && (isTombstone(request.resource.data) || isValidGroup(request.resource.data));
      }

      match /customEvents/{eventId} {
        function isValidEvent(data) {
          return isRecord(data, ['name', 'startDate', 'endDate', 'venueName', 'lat', 'lng', 'city',
                                 'country', 'timeZone', 'sector', 'sourceUrl', 'createdAt'])
            && isRequiredText(data.name, 200) && isOptionalDate(data.startDate) && isOptionalDate(data.endDate)
            && isText(data.venueName, 200) && isText(data.city, 200) && isOptionalText(data.country, 2)
            && (data.lat == null || math.abs(data.lat) <= 90) && (data.lng == null || math.abs(data.lng) <= 180)
            && isOptionalText(data.timeZone, 60) && isOptionalText(data.sector, 40)
            && isText(data.sourceUrl, 500) && isTime(data.createdAt);
        }

        allow create, update: if isOwner(userId)
          && (isTombstone(request.resource.data) || isValidEvent(request.resource.data));
      }

      match /attendance/{eventId} {
        function isValidAttendance(data) {
          return isRecord(data, ['status', 'contactIds'])
            && data.status in ['planned', 'attended', null] && isTextList(data.contactIds, 10000, 200);
        }

        allow create, update: if isOwner(userId)
          && (isTombstone(request.resource.data) || isValidAttendance(request.resource.data));
      }

      match /blockedUsers/{blockedUserId} {
        allow create, update: if isOwner(userId)
          && (isTombstone(request.resource.data)
              || (isRecord(request.resource.data, ['createdAt']) && isTime(request.resource.data.createdAt)));
      }

      match /cardReplies/{replyId} {
        allow update: if isOwner(userId) && isTombstone(request.resource.data);
      }

      match /dismissedSuggestions/{suggestionId} {
        allow create, update: if isOwner(userId)
          && (isTombstone(request.resource.data)
              || (isRecord(request.resource.data, ['dismissedAt']) && isTime(request.resource.data.dismissedAt)));
      }
    }

    match /profiles/{userId} {
      function isValidProfile(data) {
        return data.keys().hasOnly(['name', 'title', 'company'])
          && isRequiredText(data.name, 200) && isText(data.title, 200) && isText(data.company, 200);
      }

      allow get: if isSignedIn();
      allow create, update: if isOwner(userId) && isValidProfile(request.resource.data);
    }

    // Public keys. registerDevice and removeDevice write them, because they also cap the device
    // count and revoke sessions.
    match /profiles/{userId}/devices/{deviceId} {
      allow read: if isSignedIn();
    }

    match /conversations/{conversationId} {
      function getMemberIds() {
        return get(/databases/$(database)/documents/conversations/$(conversationId)).data.memberIds;
      }

      allow get: if isSignedIn() && request.auth.uid in resource.data.memberIds;

      // sendMessage writes them, because rules cannot keep a rate limit.
      match /messages/{messageId} {
        allow read: if isSignedIn() && request.auth.uid in getMemberIds();
      }
    }

    match /events/{eventId} {
      allow get: if isSignedIn();
    }

    match /shareLinks/{linkId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /communityMemberships/{userId} {
      allow get: if isOwner(userId);
    }

    match /communities/{communityId} {
      function isCommunityMember() {
        return isSignedIn()
          && exists(/databases/$(database)/documents/communities/$(communityId)/members/$(request.auth.uid));
      }

      function isCommunityModerator() {
        return isOwner(get(/databases/$(database)/documents/communities/$(communityId)).data.moderatorId);
      }

      allow read: if isSignedIn();
      match /members/{userId} { allow read: if isCommunityMember(); }
      match /posts/{postId} { allow read: if isCommunityMember(); }
      match /abuseReports/{postId} { allow read: if isCommunityModerator(); }
      match /bannedMembers/{userId} { allow read: if isCommunityModerator(); }
    }
  }
}
