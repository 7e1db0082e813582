import { normalizeHandlePrefix } from '@ride/core/friends/friendRoutes';
import type { RiderProfile } from '@ride/core/friends/riderProfile';
import { useState } from 'react';
import { RiderAvatar } from '../../ui/badges';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Field, TextField } from '../../ui/fields';

const MAX_LISTED_FRIEND_COUNT = 8;

interface OpponentFieldProps {
  friends: RiderProfile[];
  opponentId: string;
  onChange: (opponentId: string) => void;
  error: string | undefined;
}

/** Lists the chosen friend and the first few others. With more friends than that, a text field filters them. */
export function OpponentField({ friends, opponentId, onChange, error }: OpponentFieldProps) {
  const [filterText, setFilterText] = useState('');
  const filterTerm = normalizeHandlePrefix(filterText);
  const matches = friends
    .filter(({ displayName, handle }) => `${displayName} ${handle}`.toLowerCase().includes(filterTerm))
    .slice(0, MAX_LISTED_FRIEND_COUNT);
  const listedFriends = friends.filter((friend) => friend.id === opponentId || matches.includes(friend));
  return (
    <>
      {friends.length > MAX_LISTED_FRIEND_COUNT && (
        <TextField
          label="Search your friends"
          placeholder="Name or handle"
          value={filterText}
          onChangeText={setFilterText}
          autoCorrect={false}
          clearButtonMode="while-editing"
        />
      )}
      <Field
        label="Friend"
        hint={matches.length === 0 ? 'No friend has that name.' : undefined}
        error={error}
      >
        <ChipGroup label="Friend">
          {listedFriends.map(({ id, displayName }) => (
            <Chip
              key={id}
              label={displayName}
              leading={<RiderAvatar displayName={displayName} size={26} />}
              isSelected={id === opponentId}
              onPress={() => onChange(id)}
            />
          ))}
        </ChipGroup>
      </Field>
    </>
  );
}
