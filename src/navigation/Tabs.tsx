import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ScreenGuard } from '@/components/ScreenGuard';
import type { TabRoutes } from '@/lib/routes';
import { PlanScreen } from '@/screens/PlanScreen';
import { LaterScreen, useLaterParts } from './LaterScreen';
import { NO_HEADER } from './noHeader';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

function PlanTab(): ReactElement {
  const parts = useLaterParts((state) => state.parts);
  return <PlanScreen Details={parts?.JourneyDetails} SavedTrips={parts?.SavedTrips} />;
}

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={NO_HEADER}
      screenLayout={({ children }) => <ScreenGuard>{children}</ScreenGuard>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Plan" component={PlanTab} />
      <Tab.Screen name="Amenities" component={LaterScreen} />
      <Tab.Screen name="Report" component={LaterScreen} />
      <Tab.Screen name="History" component={LaterScreen} />
      <Tab.Screen name="Alerts" component={LaterScreen} />
    </Tab.Navigator>
  );
}
