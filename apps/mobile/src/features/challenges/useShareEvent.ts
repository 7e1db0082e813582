import { buildEventPageUrl } from '@ride/core/challenges/eventLinks';
import { useDependencies } from '../../platform/AppDependencies';
import { useAction } from '../../state/queries';

/** Presents the share sheet with an event's public page. */
export function useShareEvent() {
  const { links, apiBaseUrl } = useDependencies();
  return useAction({
    errorTitle: 'Couldn’t share the event',
    run: ({ slug, message }: { slug: string; message: string }) =>
      links.shareUrl(buildEventPageUrl(apiBaseUrl, slug), message),
  });
}
