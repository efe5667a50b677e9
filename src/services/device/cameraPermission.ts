import { Camera } from 'expo-camera';
import { phonePermission } from './permission';

export const { read: readCameraPermission, request: requestCameraPermission } = phonePermission(
  Camera.getCameraPermissionsAsync,
  Camera.requestCameraPermissionsAsync,
);
