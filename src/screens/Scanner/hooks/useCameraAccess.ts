import { useIsFocused } from "@react-navigation/native";
import { useCameraPermissions } from "expo-camera";
import { useEffect, useRef, useState } from "react";

import { useIsInForeground } from "./useIsInForeground";

export type CameraStatus =
  "checking" | "requesting" | "granted" | "denied" | "failed";

type CameraAccess = {
  status: CameraStatus;
  /** False while another screen covers the scanner or the app is in the background. */
  isCameraActive: boolean;
  reportFailure: () => void;
  retryCamera: () => void;
};

/** Asks for the permission once, and reads it again on each return to the foreground. */
export function useCameraAccess(): CameraAccess {
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const [, requestPermission, getPermission] = useCameraPermissions({
    get: false,
  });
  const [status, setStatus] = useState<CameraStatus>("checking");
  const [retryCount, setRetryCount] = useState(0);
  // Android's permission dialog sends the app to the background, so asking on each return would loop.
  const hasRequestedRef = useRef(false);

  useEffect(() => {
    async function updateStatus(): Promise<void> {
      let permission = await getPermission();
      if (
        !permission.granted &&
        permission.canAskAgain &&
        !hasRequestedRef.current
      ) {
        hasRequestedRef.current = true;
        setStatus("requesting");
        permission = await requestPermission();
      }
      setStatus(permission.granted ? "granted" : "denied");
    }
    if (isInForeground) updateStatus().catch(() => setStatus("failed"));
  }, [getPermission, isInForeground, requestPermission, retryCount]);

  return {
    status,
    isCameraActive: status === "granted" && isFocused && isInForeground,
    reportFailure: () => setStatus("failed"),
    retryCamera: () => setRetryCount(retryCount + 1),
  };
}
