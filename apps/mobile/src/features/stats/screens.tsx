import { Stack } from '../../navigation/routes';
import { StatsScreen } from './StatsScreen';

// The swipe-anywhere back gesture would compete with dragging across a chart.
export const statsScreens = (
  <Stack.Screen
    name="Stats"
    component={StatsScreen}
    options={{ title: 'Stats', fullScreenGestureEnabled: false }}
  />
);
