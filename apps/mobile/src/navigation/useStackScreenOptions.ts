import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useColors, useColorScheme } from '../ui/theme';
import { typography } from '../ui/tokens';

/** The look of the status bar and the native navigation bar. */
export function useStackScreenOptions(): NativeStackNavigationOptions {
  const { text } = useColors();
  const { fontFamily, fontSize } = typography.headline;
  return {
    statusBarStyle: useColorScheme() === 'dark' ? 'light' : 'dark',
    headerTintColor: text,
    headerTitleAlign: 'center',
    headerTitleStyle: { fontFamily, fontSize, fontWeight: '600' },
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    // The long-press menu would skip the confirmation that a form with changes asks for.
    headerBackButtonMenuEnabled: false,
  };
}
