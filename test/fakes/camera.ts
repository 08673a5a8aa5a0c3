import { createElement } from "react";
import { View } from "react-native";

type PermissionStatus = "undetermined" | "granted" | "denied";

function createCameraPermission() {
  return {
    status: "granted" as PermissionStatus,
    /** What the user chooses in the system's permission dialog. */
    dialogResult: "granted" as PermissionStatus,
  };
}

/** The system's camera permission, which a test sets directly. */
export const cameraPermission = createCameraPermission();

export function resetFakeCamera() {
  Object.assign(cameraPermission, createCameraPermission());
}

async function getCameraPermissionsAsync() {
  const { status } = cameraPermission;
  return {
    status,
    granted: status === "granted",
    canAskAgain: status !== "denied",
  };
}

function requestCameraPermissionsAsync() {
  if (cameraPermission.status === "undetermined")
    cameraPermission.status = cameraPermission.dialogResult;
  return getCameraPermissionsAsync();
}

export const fakeExpoCamera = {
  useCameraPermissions: () => [
    null,
    requestCameraPermissionsAsync,
    getCameraPermissionsAsync,
  ],
  CameraView: (props: object) =>
    createElement(View, { ...props, testID: "camera" }),
};
