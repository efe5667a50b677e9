import { create } from 'zustand';
import type { Permission } from '@/services/device/permission';

interface SpeedAlertsState {
  /** The switch is off because location was denied or revoked. */
  wasRefusedLocation: boolean;
  /** The "always" permission; absent where the platform has none. */
  always?: Permission;
  isTaskRunning: boolean;
}

export const useSpeedAlerts = create<SpeedAlertsState>(() => ({
  wasRefusedLocation: false,
  isTaskRunning: false,
}));
