import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Profile } from "@domain/sharing/types";

type SharingState = {
  /** "unknown" until the stored credentials have been read. */
  sessionStatus: "unknown" | "signedIn" | "signedOut";
  /** Outlives an expired session, so that signing in again offers the same name. */
  profile: Profile | null;
  /** Whether the latest request got a usable response. */
  isServerReachable: boolean;
  /** The last time since launch at which every shared list was known to be current. */
  confirmedAt: number | null;
};

const initialState: SharingState = {
  sessionStatus: "unknown",
  profile: null,
  isServerReachable: true,
  confirmedAt: null,
};

export const sharingSlice = createSlice({
  name: "sharing",
  initialState,
  reducers: {
    sessionChanged(state, { payload: profile }: PayloadAction<Profile | null>) {
      state.sessionStatus = profile ? "signedIn" : "signedOut";
      state.profile = profile;
    },
    sessionExpired(state) {
      state.sessionStatus = "signedOut";
    },
    reachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isServerReachable = payload;
    },
    listsConfirmed(state, { payload: time }: PayloadAction<number>) {
      state.confirmedAt = time;
    },
  },
  selectors: {
    selectProfile: (state) => state.profile,
    /** "" before sign-in. */
    selectUserId: (state) => state.profile?.userId ?? "",
    selectIsSignedOut: (state) => state.sessionStatus === "signedOut",
  },
});

export const {
  sessionChanged,
  sessionExpired,
  reachabilityChanged,
  listsConfirmed,
} = sharingSlice.actions;
export const { selectProfile, selectUserId, selectIsSignedOut } =
  sharingSlice.selectors;
