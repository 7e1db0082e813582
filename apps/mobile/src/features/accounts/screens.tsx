import { Stack } from '../../navigation/routes';
import { FirstHorseScreen } from './FirstHorseScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SkipButton } from './SkipButton';

export const accountScreens = (
  <>
    <Stack.Group screenOptions={{ headerRight: () => <SkipButton /> }}>
      <Stack.Screen
        name="FirstHorse"
        component={FirstHorseScreen}
        options={{ title: 'Add your first horse' }}
      />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} options={{ title: 'Password' }} />
    </Stack.Group>
  </>
);
