import { useNavigation } from "@react-navigation/native";
import { getStringAsync as readClipboard } from "expo-clipboard";
import { type ReactElement, useState } from "react";

import { Button } from "@components/buttons/Button";
import { IconMessage } from "@components/feedback/IconMessage";
import { NameField } from "@components/forms/NameField";
import { Sheet } from "@components/layout/Sheet";
import { parseInvitationCode } from "@domain/sharing/parseInvitationCode";

export function JoinSheet({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useNavigation();
  const [linkText, setLinkText] = useState("");
  const [pastedText, setPastedText] = useState("");
  const [error, setError] = useState<string>();

  function handleChange(text: string): void {
    setLinkText(text);
    setError(undefined);
  }

  function openInvitation(text: string): void {
    const code = parseInvitationCode(text);
    if (code.ok) {
      onClose();
      navigation.navigate("Invitation", { code: code.value });
    } else {
      setError(code.message);
    }
  }

  async function pasteLink(): Promise<void> {
    const text = await readClipboard().catch(() => "");
    if (text === "") {
      setError("There's nothing to paste. Copy the link first.");
      return;
    }
    setLinkText(text);
    setPastedText(text);
    openInvitation(text);
  }

  return (
    <Sheet
      title="Join a shared list"
      hasUnsavedChanges={linkText !== "" && linkText !== pastedText}
      onClose={onClose}
      actions={
        linkText === "" || error !== undefined ? (
          <Button
            label="Paste link"
            icon="content-paste"
            isWide
            onPress={pasteLink}
          />
        ) : (
          <Button
            label="Continue"
            isWide
            onPress={() => openInvitation(linkText)}
          />
        )
      }
    >
      <IconMessage
        icon="link-variant"
        title="Got an invitation?"
        message="Paste its link here, or scan its QR code with the camera app."
      />
      <NameField
        aria-label="Invitation link"
        label="Invitation link"
        placeholder="https://…"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        value={linkText}
        error={error}
        onChangeText={handleChange}
        onSubmitEditing={() => openInvitation(linkText)}
      />
    </Sheet>
  );
}
