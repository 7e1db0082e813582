import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../../ui/layout';
import { PaneMessage } from './PaneMessage';

/** Replaces a LivePane that failed to render, so that the recording can still be finished. */
export function FailedPane({ topBar }: { topBar: ReactNode }) {
  const { top } = useSafeAreaInsets();
  return (
    <Column fill style={{ paddingTop: top }}>
      {topBar}
      <PaneMessage icon={MapTrifoldIcon} title="That didn’t load" message="Your recording isn’t affected." />
    </Column>
  );
}
