import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CommunityScreen } from '../features/community/CommunityScreen';
import { HorseListScreen } from '../features/horses/HorseListScreen';
import { PlansScreen } from '../features/plans/PlansScreen';
import { TimelineScreen } from '../features/timeline/TimelineScreen';
import { renderInErrorBoundary } from './renderInErrorBoundary';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={renderInErrorBoundary}
    >
      <Tab.Screen name="Timeline" component={TimelineScreen} />
      <Tab.Screen name="Plans" component={PlansScreen} />
      <Tab.Screen name="Horses" component={HorseListScreen} />
      <Tab.Screen name="Community" component={CommunityScreen} />
    </Tab.Navigator>
  );
}
