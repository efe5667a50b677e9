import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Plan: undefined;
  Amenities: undefined;
  Report: undefined;
  /** A new `showMineAt` turns the screen to My reports. */
  History: { showMineAt: number } | undefined;
  Alerts: undefined;
};

/** An own report has a key before the backend has given it an id. */
export type IncidentLink = { reportKey: string } | { incidentId: string };

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  TollInfo: undefined;
  Drive: undefined;
  /** `isWriting` opens it at the message box. */
  Incident: IncidentLink & { isWriting?: boolean };
  Settings: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how React Navigation learns the routes
    interface RootParamList extends StackRoutes {}
  }
}

export type ScreenName = keyof TabRoutes | Exclude<keyof StackRoutes, 'Tabs'>;
