import { subtractRanges, sumDurationSec } from '@ride/core/analysis/offsetRanges';
import type { Track } from '@ride/core/analysis/Track';
import { formatDuration } from '@ride/core/formatting/text';
import { Card } from '../../../ui/Card';
import { Figure } from '../../../ui/Figure';
import { Text } from '../../../ui/Text';

/** Stands in the map's place when a session without a route is trimmed. */
export function KeptTimeCard({ range, pauses }: Pick<Track, 'range' | 'pauses'>) {
  const keptSec = sumDurationSec(subtractRanges([range], pauses));
  return (
    <Card variant="hero">
      <Figure isOnHero variant="figureLarge" label="Time kept" value={formatDuration(keptSec)} />
      <Text variant="detail" color="onHeroSecondary">
        Drag a handle below to remove the start or the end.
      </Text>
    </Card>
  );
}
