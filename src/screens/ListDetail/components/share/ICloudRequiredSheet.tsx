import type { ReactElement } from "react";

import { Button } from "@components/buttons/Button";
import { IconMessage } from "@components/feedback/IconMessage";
import { Sheet } from "@components/layout/Sheet";
import { useServices } from "@contexts/ServicesProvider";
import { useSendAsText } from "@hooks/useSendAsText";
import type { AccountStatus } from "@services/syncStore/SyncStore";

type ICloudRequiredSheetProps = {
  title: string;
  listId: string;
  accountStatus: Exclude<AccountStatus, "signedIn">;
  onClose: () => void;
};

export function ICloudRequiredSheet({
  title,
  listId,
  accountStatus,
  onClose,
}: ICloudRequiredSheetProps): ReactElement {
  const { platformDialogs } = useServices();
  const sendAsText = useSendAsText(listId, onClose);

  if (accountStatus === "unsupported") {
    return (
      <Sheet
        title={title}
        onClose={onClose}
        actions={
          <Button
            label="Send as text"
            icon="message-text-outline"
            isWide
            onPress={sendAsText}
          />
        }
      >
        <IconMessage
          icon="cellphone-link"
          title="Sharing starts on an iPhone"
          message="It needs iCloud, which this phone doesn't have. Send the list as text to someone with an iPhone, and ask them to invite you back."
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      actions={
        <Button
          label="Open Settings"
          isWide
          onPress={() => platformDialogs.openSettings()}
        />
      }
    >
      <IconMessage
        isWarning
        icon="cloud-outline"
        title="Sign in to iCloud to share"
        message="Sign in at the top of your phone's Settings, and turn on iCloud Drive. Your lists keep working without it."
      />
    </Sheet>
  );
}
