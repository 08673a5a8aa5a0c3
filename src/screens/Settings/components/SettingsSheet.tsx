import type { ReactElement } from "react";

import { CommandConfirmationSheet } from "@components/feedback/CommandConfirmationSheet";
import { ConfirmationSheet } from "@components/feedback/ConfirmationSheet";
import { ICloudPromptSheet } from "@components/iCloud/ICloudPromptSheet";
import { useSharing } from "@contexts/SharingProvider";
import type { ICloudPrompt } from "@domain/iCloud/types";
import { clearHistory } from "@state/history/clearHistory";
import { useAppDispatch } from "@state/hooks";
import { toastShown } from "@state/toast/toastSlice";

import { AllergenSheet } from "./AllergenSheet";
import { DisplayNameSheet } from "./DisplayNameSheet";
import { PrivacySheet } from "./PrivacySheet";
import { WidgetListSheet } from "./WidgetListSheet";

export type SettingsSheetType =
  | ICloudPrompt
  | "widgetList"
  | "allergens"
  | "displayName"
  | "clearHistory"
  | "privacy"
  | "deleteAccount";

type SettingsSheetProps = { type: SettingsSheetType; onClose: () => void };

export function SettingsSheet({
  type,
  onClose,
}: SettingsSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const sharing = useSharing();

  function closeWithToast(message: string): void {
    onClose();
    dispatch(toastShown({ message }));
  }

  switch (type) {
    case "accountChange":
    case "signIn":
      return <ICloudPromptSheet prompt={type} onClose={onClose} />;
    case "widgetList":
      return <WidgetListSheet onClose={onClose} />;
    case "allergens":
      return <AllergenSheet onClose={onClose} />;
    case "displayName":
      return <DisplayNameSheet onClose={onClose} />;
    case "privacy":
      return <PrivacySheet onClose={onClose} />;
    case "clearHistory":
      return (
        <ConfirmationSheet
          title="Clear your history?"
          message="Punnet forgets your past items, their stores and amounts, and your route through each store, on all your devices. Your lists stay as they are."
          confirmLabel="Clear history"
          onConfirm={() => {
            dispatch(clearHistory());
            closeWithToast("History cleared");
          }}
          onCancel={onClose}
        />
      );
    case "deleteAccount":
      return (
        <CommandConfirmationSheet
          title="Delete your account?"
          message="Your name and the lists you share are erased from Punnet's server. You keep your own lists as private ones, and leave those you joined. This can't be undone."
          confirmLabel="Delete account"
          command={sharing.deleteAccount}
          onSuccess={() => closeWithToast("Account deleted")}
          onClose={onClose}
        />
      );
  }
}
