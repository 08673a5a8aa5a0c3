import type { ReactElement } from "react";

import type { ShoppingList } from "@domain/lists/types";
import { useAccountStatus } from "@hooks/useAccountStatus";
import { useAppSelector } from "@state/hooks";
import { selectIsSignedOut } from "@state/sharing/sharingSlice";

import { ICloudRequiredSheet } from "./ICloudRequiredSheet";
import { OwnerSheet } from "./OwnerSheet";
import { ParticipantSheet } from "./ParticipantSheet";
import { SignInSheet } from "./SignInSheet";

type ShareSheetProps = { list: ShoppingList; onClose: () => void };

export function ShareSheet({
  list,
  onClose,
}: ShareSheetProps): ReactElement | null {
  const accountStatus = useAccountStatus();
  const isSignedOut = useAppSelector(selectIsSignedOut);
  const title = `Share ${list.header.name}`;

  if (list.role === "participant")
    return <ParticipantSheet list={list} onClose={onClose} />;
  if (!accountStatus) return null;

  // An owner who has signed out of iCloud can still manage, and stop, an existing sharing.
  const isSharingActive = list.isShared && !isSignedOut;
  if (accountStatus !== "signedIn" && !isSharingActive)
    return (
      <ICloudRequiredSheet
        title={title}
        listId={list.header.id}
        accountStatus={accountStatus}
        onClose={onClose}
      />
    );
  if (isSignedOut) return <SignInSheet title={title} onClose={onClose} />;
  return <OwnerSheet title={title} list={list} onClose={onClose} />;
}
