import { randomUUID } from "expo-crypto";

import { BackendError } from "@api/backend/BackendError";
import type { Profile, Session } from "@api/backend/generated";

/** The in-memory server's users and sessions. A test clears `accessTokens` to expire them. */
export function createAccounts() {
  const usersBySubject = new Map<string, Profile>();
  const accessTokens = new Map<string, Profile>();
  const refreshTokens = new Map<string, Profile>();

  function issueSession(user: Profile, refreshToken = randomUUID()): Session {
    const accessToken = randomUUID();
    accessTokens.set(accessToken, user);
    refreshTokens.set(refreshToken, user);
    return { ...user, accessToken, refreshToken };
  }

  return {
    accessTokens,
    revokeSessions() {
      accessTokens.clear();
      refreshTokens.clear();
    },
    createSession(identityToken: string, displayName: string | null) {
      const [, subject] = identityToken.split(":");
      if (!subject) throw new BackendError("invalid_identity_token");
      const user = usersBySubject.get(subject) ?? {
        userId: randomUUID(),
        displayName: "Someone",
        isGuest: false,
      };
      user.displayName = displayName ?? user.displayName;
      usersBySubject.set(subject, user);
      return issueSession(user);
    },
    createGuestSession: (displayName: string) =>
      issueSession({ userId: randomUUID(), displayName, isGuest: true }),
    refreshSession(refreshToken: string) {
      const user = refreshTokens.get(refreshToken);
      if (!user) throw new BackendError("invalid_refresh_token");
      return issueSession(user, refreshToken);
    },
    getUser(accessToken: string) {
      const user = accessTokens.get(accessToken);
      if (!user) throw new BackendError("invalid_token");
      return user;
    },
    deleteUser(user: Profile) {
      for (const users of [usersBySubject, accessTokens, refreshTokens])
        for (const [key, value] of users) if (value === user) users.delete(key);
    },
  };
}
