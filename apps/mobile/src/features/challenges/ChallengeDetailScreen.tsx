import { useQuery } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useAccountServices } from '../../state/AccountServices';
import { QueryView } from '../../ui/QueryView';
import { ScrollScreen } from '../../ui/screens';
import { NotFoundState } from '../../ui/states';
import { RequestView } from '../community/RequestView';
import { ChallengeDetail } from './ChallengeDetail';
import { ShareEventButton } from './ShareEventButton';
import { useChallenge } from './useChallenges';

const LOADING_HEIGHTS = [200, 64, 120];

interface MissingEventProps {
  slug: string;
  reread: () => Promise<unknown>;
  onBack: () => void;
}

/** An event's link can arrive before its row, so a sync decides whether the event exists. */
function MissingEvent({ slug, reread, onBack }: MissingEventProps) {
  const { syncStore } = useAccountServices();
  const query = useQuery({
    queryKey: ['missingEventSync', slug],
    gcTime: 0,
    async queryFn() {
      await syncStore.syncNow();
      if (!syncStore.isOnline || syncStore.hasFailed) throw new Error(`the sync for event ${slug} failed`);
      await reread();
      return null;
    },
  });
  return (
    <RequestView request={query} loadingHeights={LOADING_HEIGHTS}>
      {() => (
        <NotFoundState
          title="Event not found"
          message="Check the link, or look under Events in Challenges."
          onBack={onBack}
        />
      )}
    </RequestView>
  );
}

export function ChallengeDetailScreen({ route: { params }, navigation }: ScreenProps<'ChallengeDetail'>) {
  const query = useChallenge(params);
  const goBack = () => navigation.goBack();
  const slug = query.data?.slug ?? null;
  const title = query.data?.title ?? '';

  useLayoutEffect(() => {
    navigation.setOptions({
      title: slug !== null || 'slug' in params ? 'Event' : 'Challenge',
      headerRight: slug === null ? undefined : () => <ShareEventButton slug={slug} title={title} />,
    });
  }, [navigation, params, slug, title]);

  if (query.data) return <ChallengeDetail challenge={query.data} onDeleted={goBack} />;
  return (
    <ScrollScreen>
      <QueryView query={query} loadingHeights={LOADING_HEIGHTS}>
        {() =>
          'slug' in params ? (
            <MissingEvent slug={params.slug} reread={query.refetch} onBack={goBack} />
          ) : (
            <NotFoundState
              title="Challenge not found"
              message="This challenge was cancelled or deleted."
              onBack={goBack}
            />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
