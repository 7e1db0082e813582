import { searchRidersRoute, type Relationships } from '@ride/core/friends/friendRoutes';
import type { RiderProfile } from '@ride/core/friends/riderProfile';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useAccountServices } from '../../state/AccountServices';
import { IconBadge } from '../../ui/badges';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { RequestView } from '../community/RequestView';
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

  function renderRiders({ riders }: { riders: RiderProfile[] }) {
    if (riders.length === 0) {
      return (
        // An illustration would put the text behind the keyboard.
        <Card variant="list">
          <ListRow
            leading={<IconBadge icon={MagnifyingGlassIcon} />}
            title="No rider found"
            subtitle={`No handle starts with @${handlePrefix}. Ask your friend for theirs: it’s in their Settings.`}
          />
        </Card>
      );
    }
    return (
      <Card variant="list">
        {riders.map((rider) => (
          <RiderRow key={rider.id} rider={rider} relationship={getRelationship(rider.id)} hasStatusText />
        ))}
      </Card>
    );
  }

  return (
    <RequestView request={query} loadingHeights={[136]}>
      {renderRiders}
    </RequestView>
  );
}
