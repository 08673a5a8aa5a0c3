import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@components/buttons/Button";
import { ButtonRow } from "@components/buttons/ButtonRow";
import { IconButton } from "@components/buttons/IconButton";
import { FormSection } from "@components/forms/FormSection";
import { QrCode } from "@components/media/QrCode";
import { AppText } from "@components/typography/AppText";
import { lightColors, radii, spacing } from "@constants/theme";
import { useServices } from "@contexts/ServicesProvider";
import { useSharing } from "@contexts/SharingProvider";
import type { ListHeader } from "@domain/lists/types";
import { useCommand } from "@hooks/useCommand";

const QR_CODE_SIZE = 168;

type InvitationControlsProps = { header: ListHeader; disabled: boolean };

/** Creates an invitation link, and hands it to the system's share dialog or shows it as a QR code. */
export function InvitationControls({
  header,
  disabled,
}: InvitationControlsProps): ReactElement {
  const sharing = useSharing();
  const { platformDialogs } = useServices();
  const { isRunning, error, setError, runCommand } = useCommand();
  const [qrCodeUrl, setQrCodeUrl] = useState<string>();

  function createInvitation(onCreated: (url: string) => void): void {
    void runCommand(() => sharing.createInvitationUrl(header.id), onCreated);
  }

  async function shareUrl(url: string): Promise<void> {
    const text = `Join my list “${header.name}” on Punnet: ${url}`;
    try {
      await platformDialogs.shareText(text);
    } catch {
      setError("Couldn't send the invitation. Try again.");
    }
  }

  function toggleQrCode(): void {
    if (qrCodeUrl) setQrCodeUrl(undefined);
    else createInvitation(setQrCodeUrl);
  }

  return (
    <>
      <FormSection error={error}>
        <ButtonRow>
          <Button
            label={isRunning ? "Creating a link…" : "Send invitation"}
            icon="export-variant"
            isWide
            isBusy={isRunning}
            disabled={disabled}
            onPress={() => createInvitation(shareUrl)}
          />
          <IconButton
            icon={qrCodeUrl ? "chevron-up" : "qrcode"}
            label={qrCodeUrl ? "Hide QR code" : "Show QR code"}
            background="primaryTint"
            isLarge
            disabled={disabled && !qrCodeUrl}
            onPress={toggleQrCode}
          />
        </ButtonRow>
      </FormSection>
      {qrCodeUrl !== undefined && (
        <View style={styles.qrSection}>
          <View
            accessible
            role="img"
            aria-label="Invitation QR code"
            style={styles.quietZone}
          >
            <QrCode
              text={qrCodeUrl}
              size={QR_CODE_SIZE}
              color={lightColors.text}
            />
          </View>
          <AppText variant="caption" color="mutedText">
            {"Scan it with the other phone's camera."}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  qrSection: { alignItems: "center", gap: spacing.sm },
  // Scanners need dark modules on a light background, in both themes.
  quietZone: {
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: lightColors.card,
  },
});
