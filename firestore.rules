rules_version = '2';

// No client writes directly. An owner writes records through syncPush, which
// maintains the revision counter. Only the server writes entitlements and roles.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    match /users/{uid} {
      allow get: if isOwner(uid);
    }

    match /entitlements/{uid} {
      allow get: if isOwner(uid);
    }
  }
}
