import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AppNavigationContainer } from '../../../navigation/AppNavigationContainer';
import { useStackScreenOptions } from '../../../navigation/useStackScreenOptions';
import type { SignOutReason } from '../SignedInAccount';
import { CodeScreen } from './CodeScreen';
import { EmailScreen } from './EmailScreen';
import { PasswordSignInScreen } from './PasswordSignInScreen';
import type { SignInRoutes } from './signInRoutes';
import { WelcomeScreen } from './WelcomeScreen';

const Stack = createNativeStackNavigator<SignInRoutes>();

export function SignInNavigator({ signOutReason }: { signOutReason: SignOutReason | null }) {
  const screenOptions = useStackScreenOptions();
  return (
    <AppNavigationContainer>
      <Stack.Navigator screenOptions={{ ...screenOptions, title: 'Sign in' }}>
        <Stack.Screen name="Welcome" options={{ headerShown: false, statusBarStyle: 'light' }}>
          {(props) => <WelcomeScreen {...props} signOutReason={signOutReason} />}
        </Stack.Screen>
        <Stack.Screen name="Email" component={EmailScreen} />
        <Stack.Screen name="Code" component={CodeScreen} />
        <Stack.Screen name="PasswordSignIn" component={PasswordSignInScreen} />
      </Stack.Navigator>
    </AppNavigationContainer>
  );
}
