import { accountScreens } from '../features/accounts/screens';
import { useInitialRouteName } from '../features/accounts/useInitialRouteName';
import { communityScreens } from '../features/community/screens';
import { horseScreens } from '../features/horses/screens';
import { importScreens } from '../features/imports/screens';
import { planScreens } from '../features/plans/screens';
import { recordingScreens } from '../features/recording/screens';
import { sessionScreens } from '../features/sessions/screens';
import { sharingScreens } from '../features/sharing/screens';
import { statsScreens } from '../features/stats/screens';
import { renderInErrorBoundary } from './renderInErrorBoundary';
import { Stack } from './routes';
import { TabNavigator } from './TabNavigator';
import { useStackScreenOptions } from './useStackScreenOptions';

export function RootNavigator() {
  return (
    <Stack.Navigator
      initialRouteName={useInitialRouteName()}
      screenOptions={useStackScreenOptions()}
      screenLayout={renderInErrorBoundary}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false, title: 'Home' }} />
      {accountScreens}
      {communityScreens}
      {horseScreens}
      {importScreens}
      {planScreens}
      {recordingScreens}
      {sessionScreens}
      {sharingScreens}
      {statsScreens}
    </Stack.Navigator>
  );
}
