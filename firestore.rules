rules_version = '2';

// Whatever is not allowed here belongs to the server alone. See docs/access.md.
service cloud.firestore {
  match /databases/{database}/documents {
    // Only the sign-in function issues this claim.
    function isSignedIn() {
      return request.auth != null && request.auth.token.get('verifiedEmail', null) is string;
    }

    function isUser(uid) {
      return isSignedIn() && request.auth.uid == uid;
    }

    // A token outlives its account by up to an hour.
    function isDeleted() {
      return exists(/databases/$(database)/documents/deletedAccounts/$(request.auth.uid));
    }

    function hasExactly(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function isText(value, shortest, longest) {
      return value is string && value.size() >= shortest && value.size() <= longest;
    }

    function isNumber(value, least, most) {
      return value is number && value >= least && value <= most;
    }

    match /users/{uid} {
      function isPhoneOrBlank(value) {
        return value is string && value.matches('([+][1-9][0-9]{1,14})?');
      }

      function isProfile(data) {
        return hasExactly(data,
            ['displayName', 'phoneE164', 'dietary', 'emergencyName', 'emergencyPhoneE164'])
          && isText(data.displayName, 1, 80)
          && isPhoneOrBlank(data.phoneE164)
          && isText(data.dietary, 0, 500)
          && isText(data.emergencyName, 0, 80)
          && isPhoneOrBlank(data.emergencyPhoneE164);
      }

      allow get: if isUser(uid) && !isDeleted();
      allow create, update: if isUser(uid) && isProfile(request.resource.data) && !isDeleted();

      match /settings/notifications {
        function isChoice(data) {
          let kinds =
            ['announcements', 'headcounts', 'plan', 'flights', 'personal', 'advice', 'reminders'];
          return hasExactly(data, ['muted'])
            && data.muted is list
            && data.muted.hasOnly(kinds)
            && data.muted.size() <= kinds.size();
        }

        allow get: if isUser(uid);
        allow create, update: if isUser(uid) && isChoice(request.resource.data) && !isDeleted();
      }

      match /trips/{tripId} {
        allow read: if isUser(uid);
      }
    }

    match /invitations/{invitationId} {
      allow list: if isSignedIn() && resource.data.email == request.auth.token.verifiedEmail
        && !isDeleted();
    }

    match /trips/{tripId} {
      // Fails, and so refuses, for anyone who is not a member.
      function access() {
        return get(/databases/$(database)/documents/users/$(request.auth.uid)/trips/$(tripId)).data;
      }

      function isAdmin() {
        return isSignedIn() && 'admins' in access().keys;
      }

      function writesAsSelf(uid) {
        return isUser(uid) && request.resource.data.memberId == access().memberId;
      }

      match /records/{recordId} {
        allow read: if isSignedIn() && resource.data.readers.hasAny(access().keys);
        // Too large to sync, so no key opens it.
        allow get: if recordId.matches('closedRoll[.].*') && isAdmin();
      }

      match /log/{seq} {
        allow read: if isAdmin();
      }

      match /seen/{uid} {
        function isMarker(data) {
          return hasExactly(data, ['memberId', 'upTo', 'ids'])
            && data.upTo is int
            && data.upTo >= 0
            && data.ids is list
            && isText(data.ids.join(''), 0, 200000);
        }

        // The user comes first, which spares them a billed look-up.
        allow get: if isUser(uid) || isAdmin();
        allow list: if isAdmin();
        allow create: if writesAsSelf(uid) && isMarker(request.resource.data);
        allow update: if writesAsSelf(uid) && isMarker(request.resource.data)
          && request.resource.data.upTo >= resource.data.upTo
          && request.resource.data.ids.hasAll(resource.data.ids);
      }

      match /headcounts/{headcountId}/answers/{answerId} {
        function isAnswer(data) {
          return hasExactly(data, ['memberId', 'answer', 'at'])
            && data.answer in ['here', 'away']
            && data.at == request.time;
        }

        function isBeingAsked(keys) {
          let id = 'headcount.' + headcountId;
          let headcount = get(/databases/$(database)/documents/trips/$(tripId)/records/$(id)).data;
          return headcount.closedAt == null
            && headcount.audience.hasAny(keys)
            && !headcount.isRollCall
            && !(request.resource.data.memberId in headcount.counterIds);
        }

        // A lead's answer for someone in their care is a document of the lead's own.
        function answersFor(wardId) {
          return isSignedIn() && answerId == request.auth.uid + '.' + wardId
            && isBeingAsked(access().wards[wardId]);
        }

        function looksAfter(memberId) {
          return memberId == access().memberId
            || memberId in access().wards.keys()
            || memberId in access().guestIds;
        }

        allow get: if isUser(answerId) || isAdmin();
        allow list: if isAdmin() || (isSignedIn() && looksAfter(resource.data.memberId));
        allow create, update: if isAnswer(request.resource.data)
          && ((writesAsSelf(answerId) && isBeingAsked(access().keys))
            || answersFor(request.resource.data.memberId));
      }

      match /pings/{uid} {
        function isSharing() {
          return isSignedIn() && access().sharesLocation == true;
        }

        // No fix can be out by more than half the way round the world.
        function isPing(data) {
          return hasExactly(data, ['memberId', 'lat', 'lng', 'accuracyM', 'at'])
            && isNumber(data.lat, -90, 90)
            && isNumber(data.lng, -180, 180)
            && isNumber(data.accuracyM, 0, 20000000)
            && data.at == request.time;
        }

        allow read: if isSharing()
          && (access().seesPings || resource.data.memberId == access().memberId);
        allow create, update: if writesAsSelf(uid) && isPing(request.resource.data) && isSharing();
        allow delete: if isUser(uid) && !isDeleted();
      }
    }
  }
}
