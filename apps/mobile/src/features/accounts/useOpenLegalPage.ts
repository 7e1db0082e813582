import { useDependencies } from '../../platform/AppDependencies';
import { useAction } from '../../state/queries';

/** Returns the function that opens one of the server's legal pages in the browser. */
export function useOpenLegalPage(): (page: 'terms' | 'privacy') => void {
  const { apiBaseUrl, links } = useDependencies();
  const open = useAction({
    errorTitle: 'Couldn’t open the page',
    run: (page: string) => links.openUrl(`${apiBaseUrl}/${page}`),
  });
  return (page) => open.mutate(page);
}
