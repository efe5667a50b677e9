import { phonePermission } from './permission';

const camera = async () => (await import('expo-camera')).Camera;

export const { read: readCameraPermission, request: requestCameraPermission } = phonePermission(
  async () => (await camera()).getCameraPermissionsAsync(),
  async () => (await camera()).requestCameraPermissionsAsync(),
);
