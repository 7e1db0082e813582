import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../ui/layout';
import { ScrollScreen } from '../ui/screens';
import { ErrorState } from '../ui/states';
import { useAppNavigation } from './routes';

function ScreenFallback({ resetErrorBoundary }: FallbackProps) {
  const navigation = useAppNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <Column fill style={{ paddingTop: top }}>
      <ScrollScreen>
        <ErrorState
          onRetry={resetErrorBoundary}
          onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}
        />
      </ScrollScreen>
    </Column>
  );
}

/** A navigator's `screenLayout`. A screen that fails to render leaves the others usable, the live view included. */
export function renderInErrorBoundary({ children }: { children: ReactElement }) {
  return <ErrorBoundary FallbackComponent={ScreenFallback}>{children}</ErrorBoundary>;
}
