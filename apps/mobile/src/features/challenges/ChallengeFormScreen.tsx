import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { ScrollScreen } from '../../ui/screens';
import { EmptyState } from '../../ui/states';
import { RequestView } from '../community/RequestView';
import { useRelationships } from '../friends/useRelationships';
import { ChallengeForm } from './ChallengeForm';

export function ChallengeFormScreen({ route, navigation }: ScreenProps<'ChallengeForm'>) {
  const { kind, opponentId } = route.params;
  const request = useRelationships();
  const friends = request.data?.friends ?? [];

  if (kind === 'personal' || friends.length > 0) {
    return (
      <ChallengeForm
        kind={kind}
        friends={friends}
        initialOpponentId={opponentId}
        onCreated={(challengeId) => navigation.replace('ChallengeDetail', { challengeId })}
      />
    );
  }
  return (
    <ScrollScreen>
      <RequestView request={request} loadingHeights={[104, 64, 64, 136]}>
        {() => (
          <EmptyState
            subject={UsersIcon}
            title="It takes two"
            message="Add a friend first, then see who rides more."
          >
            <Button label="Find friends" onPress={() => navigation.navigate('Friends')} />
          </EmptyState>
        )}
      </RequestView>
    </ScrollScreen>
  );
}
