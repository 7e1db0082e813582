import { observer } from 'mobx-react-lite';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactNode } from 'react';
import { useAccountServices } from '../../state/AccountServices';
import { Button } from '../../ui/Button';
import { EmptyState, Skeleton } from '../../ui/states';
import type { CachedRequest } from './useCachedRequest';

const RequestFailure = observer(function RequestFailure({ onRetry }: { onRetry: () => void }) {
  const { isOnline } = useAccountServices().syncStore;
  return (
    <EmptyState
      subject={CloudSlashIcon}
      title={isOnline ? 'Can’t reach the server' : 'No connection'}
      message={isOnline ? 'Please try again in a moment.' : 'Connect to the internet, then try again.'}
    >
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
});

interface RequestViewProps<Body> {
  request: Pick<CachedRequest<Body>, 'data' | 'isError' | 'refetch'>;
  /** The skeleton's block heights. */
  loadingHeights: number[];
  children: (body: Body) => ReactNode;
}

/** The counterpart of QueryView for a request to the server, whose failure names the connection. */
export function RequestView<Body>({ request, loadingHeights, children }: RequestViewProps<Body>) {
  if (request.data !== undefined) return children(request.data);
  if (request.isError) return <RequestFailure onRetry={() => void request.refetch()} />;
  return <Skeleton heights={loadingHeights} />;
}
