import type { Relationships } from '@ride/core/friends/friendRoutes';
import type { RiderProfile } from '@ride/core/friends/riderProfile';
import { StyleSheet } from 'react-native';
import { RiderAvatar } from '../../ui/badges';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { useIsLargeText } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { RiderMenuButton } from './RiderMenuButton';
import { useRelationshipChange } from './useRelationships';

/** The list that a rider is in, or `none`. */
export type Relationship = keyof Relationships | 'none';

const BUTTONS = {
  none: [{ label: 'Add', change: 'request', variant: 'primary' }],
  friends: [],
  incomingRequests: [
    { label: 'Accept', change: 'accept', variant: 'primary' },
    { label: 'Decline', change: 'end', variant: 'secondary' },
  ],
  outgoingRequests: [{ label: 'Cancel', change: 'end', variant: 'secondary' }],
  blockedRiders: [{ label: 'Unblock', change: 'unblock', variant: 'secondary' }],
} as const;

const STATUS_TEXTS: Partial<Record<Relationship, string>> = {
  friends: 'Your friend',
  incomingRequests: 'Wants to be your friend',
  outgoingRequests: 'Request sent',
};

interface RiderRowProps {
  rider: RiderProfile;
  relationship: Relationship;
  /** For a list whose heading does not name the relationship. */
  hasStatusText?: boolean;
}

export function RiderRow({ rider, relationship, hasStatusText = false }: RiderRowProps) {
  const action = useRelationshipChange();
  const statusText = hasStatusText ? STATUS_TEXTS[relationship] : undefined;
  const isLargeText = useIsLargeText();
  const areButtonsBelow = BUTTONS[relationship].length > (isLargeText ? 0 : 1);
  const buttons = BUTTONS[relationship].map(({ label, change, variant }) => (
    <Button
      key={label}
      label={label}
      accessibleLabel={`${label} ${rider.displayName}`}
      variant={variant}
      size="compact"
      isLoading={action.isPending && action.variables.change === change}
      isDisabled={action.isPending}
      style={areButtonsBelow && styles.wideButton}
      onPress={() => action.mutate({ riderId: rider.id, change })}
    />
  ));
  return (
    <Column>
      <ListRow
        title={rider.displayName}
        subtitle={statusText ? `@${rider.handle}\n${statusText}` : `@${rider.handle}`}
        leading={<RiderAvatar displayName={rider.displayName} />}
        trailing={
          <Row gap="sm">
            {!areButtonsBelow && buttons}
            {relationship !== 'blockedRiders' && (
              <RiderMenuButton rider={rider} isFriend={relationship === 'friends'} />
            )}
          </Row>
        }
      />
      {areButtonsBelow && (
        <Row gap="sm" wrap style={styles.buttonRow}>
          {buttons}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  buttonRow: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  wideButton: { flexGrow: 1 },
});
