import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { Camera } from "expo-camera";

export type PermissionName = "camera" | "microphone";
export type PermissionStatus = "granted" | "denied" | "undetermined";

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt when the system still allows one. */
  request(name: PermissionName): Promise<PermissionStatus>;
}

const PERMISSION_FUNCTIONS = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
};

export const devicePermissions: Permissions = {
  async getStatus(name) {
    const { granted, canAskAgain } = await PERMISSION_FUNCTIONS[name].get();
    if (granted) return "granted";
    return canAskAgain ? "undetermined" : "denied";
  },
  async request(name) {
    const { granted } = await PERMISSION_FUNCTIONS[name].request();
    return granted ? "granted" : "denied";
  },
};
