import type { ReactElement } from "react";

import { Button } from "@components/buttons/Button";
import { EmptyState } from "@components/feedback/EmptyState";
import { useServices } from "@contexts/ServicesProvider";

const PURPOSE_MESSAGE =
  "Punnet uses the camera only to read barcodes. No pictures are saved or sent.";

type CameraUnavailableProps = {
  status: "requesting" | "denied" | "failed";
  onRetry: () => void;
};

export function CameraUnavailable({
  status,
  onRetry,
}: CameraUnavailableProps): ReactElement {
  const { platformDialogs } = useServices();
  switch (status) {
    case "requesting":
      return (
        <EmptyState
          title="Allow the camera to scan"
          message={PURPOSE_MESSAGE}
          badgeIcon="camera-outline"
        />
      );
    case "denied":
      return (
        <EmptyState
          title="Camera access is off"
          message={PURPOSE_MESSAGE}
          badgeIcon="camera-off-outline"
        >
          <Button
            label="Open Settings"
            onPress={() => platformDialogs.openSettings()}
          />
        </EmptyState>
      );
    case "failed":
      return (
        <EmptyState
          title="The camera didn't start"
          message="Another app may be using it. Try again, or type the barcode below."
          badgeIcon="alert-outline"
        >
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      );
  }
}
