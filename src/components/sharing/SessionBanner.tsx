import type { ReactElement } from "react";

import { useSharing } from "@contexts/SharingProvider";
import { useAccountStatus } from "@hooks/useAccountStatus";
import { useCommand } from "@hooks/useCommand";
import { useAppSelector } from "@state/hooks";
import { selectIsSignedOut, selectProfile } from "@state/sharing/sharingSlice";

import { WarningBanner } from "../feedback/WarningBanner";

const TITLE = "Sharing is paused";

function SignedOutBanner(): ReactElement | null {
  const sharing = useSharing();
  const profile = useAppSelector(selectProfile);
  const accountStatus = useAccountStatus();
  const { error, runCommand } = useCommand();

  if (!accountStatus) return null;
  if (accountStatus === "unsupported") {
    return (
      <WarningBanner
        title={TITLE}
        message="Ask for a new invitation. Your changes are saved, and are sent when you join again."
      />
    );
  }
  return (
    <WarningBanner
      title={TITLE}
      message={error ?? "Your changes are saved on this phone."}
      action={{
        label: "Sign in again",
        onPress: () =>
          runCommand(() => sharing.signInWithApple(profile?.displayName)),
      }}
    />
  );
}

/** Tells the user of a shared list that their session has ended, and how to resume. */
export function SessionBanner(): ReactElement | null {
  return useAppSelector(selectIsSignedOut) ? <SignedOutBanner /> : null;
}
