import {
  MAX_HANDLE_PREFIX_LENGTH,
  MIN_HANDLE_PREFIX_LENGTH,
  normalizeHandlePrefix,
  type Relationships,
} from '@ride/core/friends/friendRoutes';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { useState } from 'react';
import { useRider } from '../../state/RiderContext';
import { Card } from '../../ui/Card';
import { TextField } from '../../ui/fields';
import { PagedList } from '../../ui/PagedList';
import { ScrollScreen } from '../../ui/screens';
import { Section } from '../../ui/Section';
import { EmptyState } from '../../ui/states';
import { CacheBanner } from '../community/CacheBanner';
import { RequestView } from '../community/RequestView';
import { useCommunityRefresh } from '../community/useCommunityRefresh';
import { RiderRow } from './RiderRow';
import { RiderSearchResults } from './RiderSearchResults';
import { useRelationships } from './useRelationships';

const SECTIONS = [
  { relationship: 'incomingRequests', title: 'Friend requests' },
  { relationship: 'friends', title: 'Your friends' },
  { relationship: 'outgoingRequests', title: 'Waiting for an answer' },
] as const;

function RelationshipSections({ relationships }: { relationships: Relationships }) {
  const sections = SECTIONS.filter(({ relationship }) => relationships[relationship].length > 0);
  if (sections.length === 0) {
    return (
      <EmptyState
        subject={UsersIcon}
        title="Find your riding friends"
        message="Friends see a summary of the rides you record. Your routes stay hidden unless you share them."
      />
    );
  }
  return sections.map(({ relationship, title }) => (
    <Section key={relationship} title={title}>
      <Card variant="list">
        <PagedList
          items={relationships[relationship]}
          renderItem={(rider) => <RiderRow key={rider.id} rider={rider} relationship={relationship} />}
        />
      </Card>
    </Section>
  ));
}

export function FriendsScreen() {
  const { account } = useRider();
  const request = useRelationships();
  const { refreshControl } = useCommunityRefresh();
  const [searchText, setSearchText] = useState('');
  const handlePrefix = normalizeHandlePrefix(searchText);
  return (
    <ScrollScreen refreshControl={refreshControl}>
      <CacheBanner request={request} />
      <TextField
        label="Search by handle"
        prefix="@"
        hint={`Friends find you as @${account.handle ?? ''}.`}
        value={searchText}
        onChangeText={setSearchText}
        maxLength={MAX_HANDLE_PREFIX_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
      />
      {handlePrefix.length >= MIN_HANDLE_PREFIX_LENGTH ? (
        <RiderSearchResults handlePrefix={handlePrefix} relationships={request.data} />
      ) : (
        <RequestView request={request} loadingHeights={[136, 200]}>
          {(relationships) => <RelationshipSections relationships={relationships} />}
        </RequestView>
      )}
    </ScrollScreen>
  );
}
