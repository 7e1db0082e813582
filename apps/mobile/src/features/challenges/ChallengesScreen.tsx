import type { ChallengeWithProgress } from '@ride/client/challenges/challengeQueries';
import type { ChallengeGroups } from '@ride/client/challenges/groupChallenges';
import { CalendarStarIcon } from 'phosphor-react-native/src/icons/CalendarStar';
import { MedalIcon } from 'phosphor-react-native/src/icons/Medal';
import { TargetIcon } from 'phosphor-react-native/src/icons/Target';
import { useState } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { PagedList } from '../../ui/PagedList';
import { QueryView } from '../../ui/QueryView';
import { ScrollScreen } from '../../ui/screens';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { EmptyState } from '../../ui/states';
import { CacheBanner } from '../community/CacheBanner';
import { useCommunityRefresh } from '../community/useCommunityRefresh';
import { ChallengeCard } from './ChallengeCard';
import { useChallengeGroups } from './useChallenges';
import { useStandings } from './useStandings';

const TABS = [
  { value: 'active', label: 'Active' },
  { value: 'events', label: 'Events' },
  { value: 'past', label: 'Past' },
] as const;

export function ChallengesScreen({ navigation }: ScreenProps<'Challenges'>) {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('active');
  const query = useChallengeGroups();
  const standings = useStandings();
  const { refreshControl } = useCommunityRefresh();

  const renderCard = (challenge: ChallengeWithProgress) => (
    <ChallengeCard key={challenge.id} challenge={challenge} standing={standings.findStanding(challenge.id)} />
  );

  function renderActive({ invitations, joined, monthly }: ChallengeGroups) {
    if (invitations.length + joined.length + monthly.length === 0) {
      return (
        <EmptyState
          subject={TargetIcon}
          title="Something to ride for"
          message="Set yourself a goal, or take on a friend."
        >
          <Button
            label="Set a goal"
            onPress={() => navigation.navigate('ChallengeForm', { kind: 'personal' })}
          />
          <Button
            label="Challenge a friend"
            variant="plain"
            onPress={() => navigation.navigate('ChallengeForm', { kind: 'head_to_head' })}
          />
        </EmptyState>
      );
    }
    return (
      <>
        {[...invitations, ...joined].map(renderCard)}
        {monthly.length > 0 && (
          <Section title="Open to everyone this month">
            <Column gap="md">{monthly.map(renderCard)}</Column>
          </Section>
        )}
      </>
    );
  }

  function renderEvents({ events }: ChallengeGroups) {
    if (events.length > 0) return events.map(renderCard);
    return (
      <EmptyState
        subject={CalendarStarIcon}
        title="No events coming up"
        message="An event is a distance to ride by a set date, wherever you are. New ones appear here."
      />
    );
  }

  function renderPast({ past }: ChallengeGroups) {
    if (past.length > 0) return <PagedList items={past} renderItem={renderCard} />;
    return (
      <EmptyState
        subject={MedalIcon}
        title="Room for rosettes"
        message="When a challenge ends, it stays here with your result."
      />
    );
  }

  return (
    <ScrollScreen refreshControl={refreshControl}>
      <SegmentedControl label="Challenges" options={TABS} value={tab} onChange={setTab} />
      <CacheBanner request={standings} />
      <QueryView query={query} loadingHeights={[156, 156]}>
        {{ active: renderActive, events: renderEvents, past: renderPast }[tab]}
      </QueryView>
    </ScrollScreen>
  );
}
