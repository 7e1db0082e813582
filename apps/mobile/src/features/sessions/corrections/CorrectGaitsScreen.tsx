import { replaceGait } from '@ride/client/sessions/correctSession';
import { formatDuration } from '@ride/core/formatting/text';
import { GAIT_LABELS, GAITS, type GaitSegment } from '@ride/core/sessions/gait';
import type { Session } from '@ride/core/sessions/session';
import { useState } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { useDependencies } from '../../../platform/AppDependencies';
import { useAccountServices } from '../../../state/AccountServices';
import { useAction } from '../../../state/queries';
import { Banner } from '../../../ui/Banner';
import { GaitDot } from '../../../ui/GaitBar';
import { ListRow } from '../../../ui/ListRow';
import { GaitListScreen } from '../GaitListScreen';
import { TrackLoader } from '../TrackLoader';

interface GaitChange {
  segment: GaitSegment;
  /** Null for an undo, which cannot itself be undone. */
  previous: GaitSegment | null;
}

function GaitCorrections({ session }: { session: Session }) {
  const { dialogs, triggerHaptic } = useDependencies();
  const { database } = useAccountServices();
  // A changed segment merges with equal neighbors, so only its earlier value can bring it back.
  const [undoSegment, setUndoSegment] = useState<GaitSegment | null>(null);
  const change = useAction({
    errorTitle: 'Couldn’t change the gait',
    run: ({ segment }: GaitChange) => replaceGait(database, session.id, segment),
    onSuccess(_result, { previous }) {
      triggerHaptic('success');
      setUndoSegment(previous);
    },
  });

  const formatRange = ({ startOffsetSec, endOffsetSec }: GaitSegment) =>
    [startOffsetSec, endOffsetSec]
      .map((offsetSec) => formatDuration(offsetSec - session.trimStartOffsetSec))
      .join(' to ');

  const showGaitMenu = (segment: GaitSegment) =>
    dialogs.showMenu({
      title: `Change this ${GAIT_LABELS[segment.gait].toLowerCase()} to`,
      message: formatRange(segment),
      items: GAITS.filter((gait) => gait !== segment.gait).map((gait) => ({
        label: GAIT_LABELS[gait],
        onSelect: () => change.mutate({ segment: { ...segment, gait }, previous: segment }),
      })),
    });

  return (
    <GaitListScreen
      session={session}
      introduction="Tap a stretch to change its gait. Totals and stats follow."
      items={session.gaitSegments}
      renderItem={(segment) => (
        <ListRow
          title={GAIT_LABELS[segment.gait]}
          subtitle={formatRange(segment)}
          value={formatDuration(segment.endOffsetSec - segment.startOffsetSec)}
          leading={<GaitDot gait={segment.gait} />}
          onPress={() => showGaitMenu(segment)}
        />
      )}
      footer={
        undoSegment && (
          <Banner
            tone="primary"
            message={`Changed ${formatRange(undoSegment)}`}
            action={{ label: 'Undo', onPress: () => change.mutate({ segment: undoSegment, previous: null }) }}
          />
        )
      }
    />
  );
}

export function CorrectGaitsScreen({ route }: ScreenProps<'CorrectGaits'>) {
  return (
    <TrackLoader sessionId={route.params.sessionId}>
      {(session) => <GaitCorrections session={session} />}
    </TrackLoader>
  );
}
