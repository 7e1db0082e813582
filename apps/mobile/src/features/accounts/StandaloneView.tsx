import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../ui/layout';
import { useColors } from '../../ui/theme';

/** The frame of a screen that is outside every navigator. */
export function StandaloneView({ children }: { children: ReactNode }) {
  const { background } = useColors();
  const { top } = useSafeAreaInsets();
  return (
    <Column fill style={{ backgroundColor: background, paddingTop: top }}>
      {children}
    </Column>
  );
}
