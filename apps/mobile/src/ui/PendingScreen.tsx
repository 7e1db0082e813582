import { QueryView } from './QueryView';
import { ScrollScreen } from './screens';

interface PendingScreenProps {
  query: { isError: boolean };
  loadingHeights?: number[];
}

/** The loading or error state of a screen whose query has no data yet. */
export function PendingScreen({ query, loadingHeights }: PendingScreenProps) {
  return (
    <ScrollScreen>
      <QueryView query={{ data: undefined, isError: query.isError }} loadingHeights={loadingHeights}>
        {() => null}
      </QueryView>
    </ScrollScreen>
  );
}
