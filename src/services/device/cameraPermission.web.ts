import type { Permission } from '@/lib/permission';

// A file input opens the camera without a permission.
export const readCameraPermission = async (): Promise<Permission> => 'granted';
export const requestCameraPermission = readCameraPermission;
