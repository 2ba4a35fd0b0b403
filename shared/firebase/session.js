import { signInAnonymously, signOut } from 'firebase/auth';

import { sendRequest, SHORT_TIMEOUT_MS } from './requests.js';

const UNAUTHENTICATED_CODES = ['unauthenticated', 'functions/unauthenticated'];

/** The anonymous user, and requests made as that user. */
export function createSession(auth) {
  let pendingSignIn = null;
  let isTokenRejected = false;

  async function getUser() {
    await auth.authStateReady();
    if (auth.currentUser) return auth.currentUser;
    // Two sign-ins in flight would create two users, and the slower one would replace the uid.
    pendingSignIn ??= signInAnonymously(auth).finally(() => {
      pendingSignIn = null;
    });
    return (await pendingSignIn).user;
  }

  async function runAsUser(request) {
    const user = await getUser();
    // The SDK judges a token's expiry by the device clock, which the user can set back.
    if (isTokenRejected) {
      await user.getIdToken(true);
      isTokenRejected = false;
    }
    try {
      return await request(user.uid);
    } catch (error) {
      isTokenRejected ||= UNAUTHENTICATED_CODES.includes(error.code);
      throw error;
    }
  }

  return {
    /** Signs in if necessary and runs `request(uid)`, both within `timeoutMs`. */
    sendRequest: (request, timeoutMs = SHORT_TIMEOUT_MS) =>
      sendRequest(() => runAsUser(request), timeoutMs),
    signIn: async () => (await sendRequest(getUser, SHORT_TIMEOUT_MS)).uid,
    signOut: () => sendRequest(() => signOut(auth), SHORT_TIMEOUT_MS),
  };
}
