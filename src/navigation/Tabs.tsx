import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ScreenGuard } from '@/components/ScreenGuard';
import type { Trip } from '@/domain/road/trip';
import { succeeds } from '@/lib/async';
import type { TabRoutes } from '@/lib/routes';
import { PlanScreen } from '@/screens/PlanScreen';
import { deferredExtra, deferredScreen, loadParts } from './deferred';
import { NO_HEADER } from './Header';
import { navigationRef } from './navigationRef';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const RouteNews = deferredExtra('RouteNews');
const SampleDrive = deferredExtra('SampleDrive');
const JourneyDetails = deferredExtra('JourneyDetails');
const AmenitiesScreen = deferredScreen('AmenitiesScreen');
const ReportScreen = deferredScreen('ReportScreen');
const HistoryScreen = deferredScreen('HistoryScreen');
const AlertsScreen = deferredScreen('AlertsScreen');

/** Plan shows before a drive that outlived the app has been read, so this waits for the core. */
async function openDrive(trip: Trip): Promise<void> {
  await succeeds(loadParts().then(({ beginDrive }) => beginDrive(trip)));
  navigationRef.navigate('Drive');
}

function PlanTab(): ReactElement {
  return (
    <ScreenGuard>
      <PlanScreen News={RouteNews} Details={JourneyDetails} SampleDrive={SampleDrive} onDrive={openDrive} />
    </ScreenGuard>
  );
}

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={NO_HEADER} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Plan" component={PlanTab} />
      <Tab.Screen name="Amenities" component={AmenitiesScreen} />
      <Tab.Screen name="Report" component={ReportScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Alerts" component={AlertsScreen} />
    </Tab.Navigator>
  );
}
