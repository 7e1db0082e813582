import { QueryView } from '../../ui/QueryView';
import { ScrollScreen } from '../../ui/screens';

/** The loading or error state of a screen whose query has no data yet. */
export function PendingScreen({ query }: { query: { isError: boolean } }) {
  return (
    <ScrollScreen>
      <QueryView query={{ data: undefined, isError: query.isError }}>{() => null}</QueryView>
    </ScrollScreen>
  );
}
