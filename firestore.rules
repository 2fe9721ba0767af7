rules_version = '2';

// A client writes its own display name and nothing else. Collections that are
// not matched here (codes and rate limits) belong to the server alone.
service cloud.firestore {
  match /databases/{database}/documents {
    // Only confirmSignInCode issues custom tokens. Any other provider could
    // open a session without proof of the address.
    function isSignedIn() {
      return request.auth != null
        && request.auth.token.firebase.sign_in_provider == 'custom';
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    // Does not read the fund, so a member can learn that it no longer exists.
    function isActiveMember(fundId) {
      return isSignedIn()
        && get(/databases/$(database)/documents/funds/$(fundId)/memberships/$(request.auth.uid)).data.status == 'active';
    }

    // The pattern counts code points, as the app does; size() counts UTF-16 units.
    function isDisplayName(value) {
      return value is string
        && value.matches('(?s).{1,40}')
        && !value.matches('[\\s\\p{Z}]*');
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['displayName'])
        && isDisplayName(request.resource.data.displayName);
    }

    match /funds/{fundId} {
      allow get: if isActiveMember(fundId);

      match /entries/{clientId} {
        allow read: if isActiveMember(fundId);
      }

      match /guests/{guestId} {
        allow read: if isActiveMember(fundId);
      }

      match /memberships/{userId} {
        allow get: if isUser(userId);
        allow read: if isActiveMember(fundId);
      }
    }

    match /{path=**}/memberships/{userId} {
      allow list: if isUser(resource.data.userId);
    }
  }
}
