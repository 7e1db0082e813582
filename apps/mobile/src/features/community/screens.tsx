import { Stack } from '../../navigation/routes';
import { BadgeScreen } from '../challenges/BadgeScreen';
import { ChallengeDetailScreen } from '../challenges/ChallengeDetailScreen';
import { ChallengeFormScreen } from '../challenges/ChallengeFormScreen';
import { ChallengesScreen } from '../challenges/ChallengesScreen';
import { NewChallengeButton } from '../challenges/NewChallengeButton';
import { BlockedRidersScreen } from '../friends/BlockedRidersScreen';
import { FriendsScreen } from '../friends/FriendsScreen';
import { ReportScreen } from '../friends/ReportScreen';

export const communityScreens = (
  <>
    <Stack.Screen
      name="Challenges"
      component={ChallengesScreen}
      options={{ headerRight: () => <NewChallengeButton /> }}
    />
    <Stack.Screen name="ChallengeDetail" component={ChallengeDetailScreen} options={{ title: 'Challenge' }} />
    <Stack.Screen
      name="ChallengeForm"
      component={ChallengeFormScreen}
      options={({ route }) => ({ title: route.params.kind === 'personal' ? 'New goal' : 'New head-to-head' })}
    />
    <Stack.Screen
      name="Badge"
      component={BadgeScreen}
      options={{ headerShown: false, animation: 'fade', statusBarStyle: 'light' }}
    />
    <Stack.Screen name="Friends" component={FriendsScreen} />
    <Stack.Screen
      name="BlockedRiders"
      component={BlockedRidersScreen}
      options={{ title: 'Blocked riders' }}
    />
    <Stack.Screen name="Report" component={ReportScreen} />
  </>
);
