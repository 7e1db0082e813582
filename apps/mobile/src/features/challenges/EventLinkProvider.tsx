import { parseEventSlug } from '@ride/core/challenges/eventLinks';
import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useDependencies } from '../../platform/AppDependencies';
import { useRequiredContext } from '../../state/useRequiredContext';

interface PendingEventLink {
  slug: string | null;
  clearSlug: () => void;
}

const EventLinkContext = createContext<PendingEventLink | null>(null);

export function usePendingEventLink(): PendingEventLink {
  return useRequiredContext(EventLinkContext, 'EventLinkContext');
}

/** Holds an incoming event link until a signed-in navigator opens it. It mounts above the sign-in screens. */
export function EventLinkProvider({ children }: { children: ReactNode }) {
  const { links } = useDependencies();
  const [slug, setSlug] = useState<string | null>(null);

  useEffect(() => {
    function receiveUrl(url: string | null) {
      const receivedSlug = url === null ? null : parseEventSlug(url);
      if (receivedSlug !== null) setSlug(receivedSlug);
    }
    void links.getInitialUrl().then(receiveUrl);
    return links.subscribe(receiveUrl);
  }, [links]);

  const pendingLink = useMemo(() => ({ slug, clearSlug: () => setSlug(null) }), [slug]);
  return <EventLinkContext value={pendingLink}>{children}</EventLinkContext>;
}
