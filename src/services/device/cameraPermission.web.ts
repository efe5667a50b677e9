import type { Permission } from '@/services/device/permission';

// A file input opens the camera without a permission.
export const readCameraPermission = async (): Promise<Permission> => 'granted';
export const requestCameraPermission = readCameraPermission;
