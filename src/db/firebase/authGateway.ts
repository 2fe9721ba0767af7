import {
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
  type Auth,
} from 'firebase/auth';
import type {AuthGateway} from '../Backend';
import {awaitResponse} from './awaitResponse';

export function createAuthGateway(auth: Auth): AuthGateway {
  return {
    onUserChange: listener =>
      onAuthStateChanged(auth, user => listener(user?.uid ?? null)),
    async signInWithToken(token) {
      await awaitResponse(signInWithCustomToken(auth, token));
    },
    signOut: () => signOut(auth),
  };
}
