import { SwipeSheet } from '@/components/sheets/SwipeSheet';
import { ToastHost } from '@/components/toasts';
import { JourneyDetails } from '@/features/plan/JourneyDetails';
import { SavedTrips } from '@/features/plan/SavedTrips';
import { TryPosition } from '@/features/settings/TryPosition';
import { AlertsScreen } from '@/screens/AlertsScreen';
import { AmenitiesScreen } from '@/screens/AmenitiesScreen';
import { HistoryScreen } from '@/screens/HistoryScreen';
import { IncidentScreen } from '@/screens/IncidentScreen';
import { ReportScreen } from '@/screens/ReportScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { TollInfoScreen } from '@/screens/TollInfoScreen';

/** Everything that Plan's first paint does without. */
export const laterParts = {
  screens: {
    Amenities: AmenitiesScreen,
    Report: ReportScreen,
    History: HistoryScreen,
    Alerts: AlertsScreen,
    TollInfo: TollInfoScreen,
    Incident: IncidentScreen,
    Settings: SettingsScreen,
  },
  JourneyDetails,
  SavedTrips,
  SwipeSheet,
  ToastHost,
  TryPosition,
};

export type LaterParts = typeof laterParts;
