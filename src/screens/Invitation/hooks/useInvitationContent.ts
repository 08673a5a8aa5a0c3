import type { ComponentProps } from "react";

import type { Button } from "@components/buttons/Button";
import type { IconMessage } from "@components/feedback/IconMessage";
import type { DisplayNameField } from "@components/sharing/DisplayNameField";
import { useDisplayNameForm } from "@components/sharing/useDisplayNameForm";
import { getListIcon } from "@constants/listIcons";
import { useServices } from "@contexts/ServicesProvider";
import { useSharing } from "@contexts/SharingProvider";
import { formatCount } from "@domain/text/formatCount";
import { useAccountStatus } from "@hooks/useAccountStatus";
import { useAppSelector } from "@state/hooks";
import { selectIsMember } from "@state/sharing/sharingSelectors";
import { selectIsSignedOut } from "@state/sharing/sharingSlice";
import type { OpenInvitation } from "@sync/sharing/participantCommands";

import { useInvitationPreview } from "./useInvitationPreview";

const WARNINGS = {
  incomplete: {
    icon: "link-variant-off",
    title: "This link is incomplete",
    message: "Part of it is missing. Ask for it to be sent again.",
  },
  expired: {
    icon: "clock-alert-outline",
    title: "This invitation has expired",
    message:
      "Links work for 7 days, or until the list's owner withdraws them. Ask for a new one.",
  },
  offline: {
    icon: "cloud-off-outline",
    title: "You're offline",
    message: "The invitation opens here as soon as you're connected.",
  },
} as const;

const SIGN_IN_FOOTNOTE =
  "You'll sign in with Apple once. Punnet never sees your e-mail address.";

export type InvitationOptions = {
  codeText: string;
  onOpenList: (listId: string) => void;
  onClose: () => void;
};

type InvitationContent = {
  messageProps: ComponentProps<typeof IconMessage>;
  fieldProps?: ComponentProps<typeof DisplayNameField>;
  hasUnsavedChanges?: boolean;
  footnote?: string;
  buttonProps: ComponentProps<typeof Button>;
};

/** Returns what the sheet shows in the invitation's current state, or undefined while it loads. */
export function useInvitationContent({
  codeText,
  onOpenList,
  onClose,
}: InvitationOptions): InvitationContent | undefined {
  const sharing = useSharing();
  const { platformDialogs } = useServices();
  const preview = useInvitationPreview(codeText);
  const accountStatus = useAccountStatus();
  const isSignedOut = useAppSelector(selectIsSignedOut);
  const isMember = useAppSelector(
    (state) =>
      preview.status === "open" &&
      selectIsMember(state, preview.invitation.listId),
  );
  const { fieldProps, hasChanges, isRunning, submitForm } =
    useDisplayNameForm();

  function getOpenContent(invitation: OpenInvitation): InvitationContent {
    const { listId, listName, ownerDisplayName, itemCount } = invitation;
    const listProps = {
      icon: getListIcon(invitation.icon).glyph,
      title: listName,
    };
    const openList = (): void => onOpenList(listId);
    const joinList = (): void =>
      submitForm((name) => sharing.joinList(invitation, name), openList);

    if (isMember && !isRunning) {
      return {
        messageProps: { ...listProps, message: "You're already on this list." },
        buttonProps: { label: "Open list", onPress: openList },
      };
    }
    if (isSignedOut && accountStatus === "signedOut") {
      return {
        messageProps: {
          isWarning: true,
          icon: "cloud-outline",
          title: "Sign in to iCloud to join",
          message: `${ownerDisplayName} invited you to ${listName}. Sign in at the top of your phone's Settings, and turn on iCloud Drive.`,
        },
        buttonProps: {
          label: "Open Settings",
          onPress: () => platformDialogs.openSettings(),
        },
      };
    }
    return {
      messageProps: {
        ...listProps,
        message: `${ownerDisplayName} invited you · ${formatCount(itemCount, "item")}`,
      },
      fieldProps: { ...fieldProps, onSubmitEditing: joinList },
      hasUnsavedChanges: hasChanges,
      footnote:
        isSignedOut && accountStatus === "signedIn"
          ? SIGN_IN_FOOTNOTE
          : undefined,
      buttonProps: { label: "Join list", isBusy: isRunning, onPress: joinList },
    };
  }

  switch (preview.status) {
    case "loading":
      return undefined;
    case "open":
      return getOpenContent(preview.invitation);
    case "failed":
      return {
        messageProps: {
          isWarning: true,
          icon: "cloud-alert-outline",
          title: "The invitation didn't load",
          message: preview.message,
        },
        buttonProps: { label: "Try again", onPress: preview.retryRequest },
      };
    default:
      return {
        messageProps: { isWarning: true, ...WARNINGS[preview.status] },
        buttonProps: {
          label: preview.status === "offline" ? "Not now" : "OK",
          variant: "tinted",
          onPress: onClose,
        },
      };
  }
}
