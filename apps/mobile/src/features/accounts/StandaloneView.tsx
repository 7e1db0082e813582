import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../ui/layout';
import { useColors, useColorScheme } from '../../ui/theme';

/** The frame of a screen that is outside every navigator. */
export function StandaloneView({ children }: { children: ReactNode }) {
  const { background } = useColors();
  const { top } = useSafeAreaInsets();
  const isDark = useColorScheme() === 'dark';
  return (
    <Column fill style={{ backgroundColor: background, paddingTop: top }}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </Column>
  );
}
