import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../ui/layout';
import { ScrollScreen } from '../ui/screens';
import { ErrorState } from '../ui/states';
import { useColors } from '../ui/theme';

/** Fills the screen while the app opens its storage. With `onRetry`, that has failed. */
export function LaunchView({ onRetry }: { onRetry?: () => void }) {
  const { background } = useColors();
  const { top } = useSafeAreaInsets();
  return (
    <Column fill style={{ backgroundColor: background, paddingTop: top }}>
      {onRetry && (
        <ScrollScreen>
          <ErrorState message="Your rides are still on this phone. Please try again." onRetry={onRetry} />
        </ScrollScreen>
      )}
    </Column>
  );
}
