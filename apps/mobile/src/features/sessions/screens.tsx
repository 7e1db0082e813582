import { Stack } from '../../navigation/routes';
import { CorrectGaitsScreen } from './corrections/CorrectGaitsScreen';
import { TrimScreen } from './corrections/TrimScreen';
import { RouteScreen } from './detail/RouteScreen';
import { SessionDetailScreen } from './detail/SessionDetailScreen';
import { TransitionsScreen } from './detail/TransitionsScreen';
import { EditSessionScreen } from './forms/EditSessionScreen';
import { ManualSessionScreen } from './forms/ManualSessionScreen';

/** From iOS 26 a swipe anywhere goes back, which would compete with dragging a chart, a map or a handle. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

export const sessionScreens = (
  <>
    <Stack.Screen
      name="SessionDetail"
      component={SessionDetailScreen}
      options={{ title: '', headerTransparent: true, ...EDGE_SWIPE_ONLY }}
    />
    <Stack.Screen
      name="SessionRoute"
      component={RouteScreen}
      options={{ title: 'Route', ...EDGE_SWIPE_ONLY }}
    />
    <Stack.Screen
      name="SessionTransitions"
      component={TransitionsScreen}
      options={{ title: 'Transitions' }}
    />
    <Stack.Screen name="EditSession" component={EditSessionScreen} options={{ title: 'Edit details' }} />
    <Stack.Screen
      name="TrimSession"
      component={TrimScreen}
      options={{ title: 'Trim', gestureEnabled: false }}
    />
    <Stack.Screen name="CorrectGaits" component={CorrectGaitsScreen} options={{ title: 'Correct gaits' }} />
    <Stack.Screen name="ManualSession" component={ManualSessionScreen} options={{ title: 'Add a session' }} />
  </>
);
