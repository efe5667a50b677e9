// All that Plan's first paint and SOS do without. These bring in Reanimated, the sliding sheet and FlashList.
export { SwipeSheet } from '@/components/sheets/SwipeSheet';
export { ToastHost } from '@/components/toasts/ToastHost';
export { DriveKeeper } from '@/features/drive/DriveKeeper';
export { SampleDrive } from '@/features/drive/SampleDrive';
export { JourneyDetails } from '@/features/plan/JourneyDetails';
export { RouteNews } from '@/features/plan/RouteNews';
export { TryPosition } from '@/features/settings/TryPosition';
export { SosShare } from '@/features/sos/SosShare';
export { AlertsScreen } from '@/screens/AlertsScreen';
export { AmenitiesScreen } from '@/screens/AmenitiesScreen';
export { DriveScreen } from '@/screens/DriveScreen';
export { HistoryScreen } from '@/screens/HistoryScreen';
export { IncidentScreen } from '@/screens/IncidentScreen';
export { ReportScreen } from '@/screens/ReportScreen';
export { SettingsScreen } from '@/screens/SettingsScreen';
export { TollInfoScreen } from '@/screens/TollInfoScreen';
