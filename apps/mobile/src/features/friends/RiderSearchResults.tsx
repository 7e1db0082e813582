import { searchRidersRoute, type Relationships } from '@ride/core/friends/friendRoutes';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useAccountServices } from '../../state/AccountServices';
import { describeError } from '../../state/queries';
import { Card } from '../../ui/Card';
import { EmptyState, ErrorState, Skeleton } from '../../ui/states';
import { COMMUNITY_QUERY_KEY } from '../community/useCachedRequest';
import { RiderRow, type Relationship } from './RiderRow';

const SEARCHABLE_RELATIONSHIPS = ['friends', 'incomingRequests', 'outgoingRequests'] as const;

interface RiderSearchResultsProps {
  handlePrefix: string;
  relationships: Relationships | undefined;
}

export function RiderSearchResults({ handlePrefix, relationships }: RiderSearchResultsProps) {
  const { apiClient } = useAccountServices();
  const query = useQuery({
    queryKey: [COMMUNITY_QUERY_KEY, 'search', handlePrefix],
    queryFn: () => apiClient.request(searchRidersRoute, { querystring: { handlePrefix } }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const getRelationship = (riderId: string): Relationship =>
    SEARCHABLE_RELATIONSHIPS.find((name) => relationships?.[name].some(({ id }) => id === riderId)) ?? 'none';

  if (query.isError)
    return <ErrorState message={describeError(query.error)} onRetry={() => void query.refetch()} />;
  if (!query.data) return <Skeleton heights={[136]} />;
  if (query.data.riders.length === 0) {
    return (
      <EmptyState
        subject={MagnifyingGlassIcon}
        title="No rider found"
        message={`No handle starts with @${handlePrefix}. Ask your friend for theirs: it’s in their Settings.`}
      />
    );
  }
  return (
    <Card variant="list">
      {query.data.riders.map((rider) => (
        <RiderRow key={rider.id} rider={rider} relationship={getRelationship(rider.id)} />
      ))}
    </Card>
  );
}
