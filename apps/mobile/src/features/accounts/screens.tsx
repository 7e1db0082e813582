import { Stack } from '../../navigation/routes';
import { PremiumScreen } from '../premium/PremiumScreen';
import { DeleteAccountScreen } from '../settings/DeleteAccountScreen';
import { LicenceScreen, LicencesScreen } from '../settings/LicencesScreen';
import { PasswordScreen } from '../settings/PasswordScreen';
import { ProfileScreen } from '../settings/ProfileScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { FirstHorseScreen } from './FirstHorseScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SkipButton } from './SkipButton';

export const accountScreens = (
  <>
    <Stack.Group screenOptions={{ headerRight: () => <SkipButton /> }}>
      <Stack.Screen name="FirstHorse" component={FirstHorseScreen} options={{ title: 'Your horse' }} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} options={{ title: 'Password' }} />
    </Stack.Group>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="Password" component={PasswordScreen} />
    <Stack.Screen name="Licences" component={LicencesScreen} />
    <Stack.Screen name="Licence" component={LicenceScreen} />
    <Stack.Screen
      name="DeleteAccount"
      component={DeleteAccountScreen}
      options={{ title: 'Delete account' }}
    />
    <Stack.Screen
      name="Premium"
      component={PremiumScreen}
      // Not a native modal: iOS would present each screen that opens above it without a back button.
      options={{
        headerShown: false,
        animation: 'slide_from_bottom',
        gestureEnabled: false,
        statusBarStyle: 'light',
      }}
    />
  </>
);
