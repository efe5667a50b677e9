import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ScreenGuard } from '@/components/ScreenGuard';
import type { TabRoutes } from '@/lib/routes';
import { PlanScreen } from '@/screens/PlanScreen';
import { deferredExtra, deferredScreen } from './deferred';
import { NO_HEADER } from './Header';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const RouteNews = deferredExtra('RouteNews');
const SampleDrive = deferredExtra('SampleDrive');
const JourneyDetails = deferredExtra('JourneyDetails');
const AmenitiesScreen = deferredScreen('AmenitiesScreen');
const ReportScreen = deferredScreen('ReportScreen');
const HistoryScreen = deferredScreen('HistoryScreen');
const AlertsScreen = deferredScreen('AlertsScreen');

function PlanTab(): ReactElement {
  return (
    <ScreenGuard>
      <PlanScreen News={RouteNews} Details={JourneyDetails} SampleDrive={SampleDrive} />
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
