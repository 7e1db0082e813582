import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { createContext, useMemo, useState, type ReactNode } from 'react';
import { useRequiredContext } from '../state/useRequiredContext';
import { useColors, useColorScheme } from '../ui/theme';
import type { RootRoutes } from './routes';

const RootNavigationContext = createContext<NavigationContainerRef<RootRoutes> | null>(null);

/** For effects, which open screens from outside the navigator. */
export function useRootNavigation(): NavigationContainerRef<RootRoutes> {
  return useRequiredContext(RootNavigationContext, 'RootNavigationContext');
}

interface AppNavigationContainerProps {
  /** Components that render nothing. They mount once the navigator can navigate. */
  effects?: ReactNode;
  children: ReactNode;
}

export function AppNavigationContainer({ effects, children }: AppNavigationContainerProps) {
  const navigationRef = useNavigationContainerRef<RootRoutes>();
  const [isReady, setIsReady] = useState(false);
  const isDark = useColorScheme() === 'dark';
  const colors = useColors();
  const theme = useMemo(() => {
    const { primary, background, text, border, danger } = colors;
    return {
      ...(isDark ? DarkTheme : DefaultTheme),
      colors: { primary, background, card: background, text, border, notification: danger },
    };
  }, [isDark, colors]);

  return (
    <RootNavigationContext value={navigationRef}>
      <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
        {children}
      </NavigationContainer>
      {isReady && effects}
    </RootNavigationContext>
  );
}
