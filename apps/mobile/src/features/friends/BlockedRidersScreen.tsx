import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { Card } from '../../ui/Card';
import { PagedList } from '../../ui/PagedList';
import { ScrollScreen } from '../../ui/screens';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { CacheBanner } from '../community/CacheBanner';
import { RequestView } from '../community/RequestView';
import { RiderRow } from './RiderRow';
import { useRelationships } from './useRelationships';

export function BlockedRidersScreen() {
  const request = useRelationships();
  return (
    <ScrollScreen>
      <CacheBanner request={request} />
      <RequestView request={request} loadingHeights={[80]}>
        {({ blockedRiders }) =>
          blockedRiders.length === 0 ? (
            <EmptyState
              subject={ShieldCheckIcon}
              title="No one is blocked"
              message="You can block a rider from the menu beside their name in Community."
            />
          ) : (
            <>
              <Card variant="list">
                <PagedList
                  items={blockedRiders}
                  renderItem={(rider) => (
                    <RiderRow key={rider.id} rider={rider} relationship="blockedRiders" />
                  )}
                />
              </Card>
              <Text variant="caption" color="textSecondary">
                Unblocking lets you find each other again. It doesn’t restore a friendship or anything you
                shared.
              </Text>
            </>
          )
        }
      </RequestView>
    </ScrollScreen>
  );
}
