import { permissionFrom, type Permission } from '@/lib/permission';

const camera = async () => (await import('expo-camera')).Camera;

export const readCameraPermission = async (): Promise<Permission> =>
  permissionFrom(await (await camera()).getCameraPermissionsAsync());

export const requestCameraPermission = async (): Promise<Permission> =>
  permissionFrom(await (await camera()).requestCameraPermissionsAsync());
