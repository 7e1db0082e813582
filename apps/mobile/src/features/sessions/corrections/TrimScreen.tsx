import { trimSession } from '@ride/client/sessions/correctSession';
import type { Track } from '@ride/core/analysis/Track';
import { listDrawnPoints } from '@ride/core/map/listDrawnPoints';
import { moveTrimEdge, type TrimEdge } from '@ride/core/sessions/moveTrimEdge';
import type { Session } from '@ride/core/sessions/session';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { useDiscardConfirmation } from '../../../navigation/useDiscardConfirmation';
import { useDependencies } from '../../../platform/AppDependencies';
import { useAccountServices } from '../../../state/AccountServices';
import { useAction } from '../../../state/queries';
import { useRider } from '../../../state/RiderContext';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { GaitLegend } from '../../../ui/GaitBar';
import { Column } from '../../../ui/layout';
import { ScrollScreen } from '../../../ui/screens';
import { radius, spacing } from '../../../ui/tokens';
import { SessionMap } from '../../map/SessionMap';
import { formatTimeOfDay } from '../sessionText';
import { TrackLoader } from '../TrackLoader';
import { describeTrim } from './describeTrim';
import { KeptTimeCard } from './KeptTimeCard';
import { TrimBar } from './TrimBar';
import { TrimEdgeRow } from './TrimEdgeRow';

function TrimEditor({ session, track }: { session: Session; track: Track }) {
  const navigation = useAppNavigation();
  const { dialogs, triggerHaptic } = useDependencies();
  const { database } = useAccountServices();
  const { formatter } = useRider();
  const [bounds, setBounds] = useState(track.range);
  const [range, setRange] = useState(track.range);
  // The map follows the handles without slowing them.
  const keptRange = useDeferredValue(range);
  const points = useMemo(() => listDrawnPoints({ ...track, range: bounds }), [track, bounds]);
  const hasChanges =
    range.startOffsetSec !== track.range.startOffsetSec || range.endOffsetSec !== track.range.endOffsetSec;
  const allowLeaving = useDiscardConfirmation(hasChanges);
  const moveEdge = (edge: TrimEdge, offsetSec: number) =>
    setRange(moveTrimEdge(range, edge, offsetSec, bounds));

  const save = useAction({
    errorTitle: 'Couldn’t save the trim',
    run: () => trimSession(database, session.id, range),
    onSuccess() {
      triggerHaptic('success');
      allowLeaving();
      navigation.goBack();
    },
  });
  async function confirmTrim() {
    const message = describeTrim(session, track, range, formatter);
    const isConfirmed = await dialogs.confirm({ title: 'Save this trim?', message, confirmLabel: 'Trim' });
    if (isConfirmed) save.mutate();
  }

  return (
    <ScrollScreen
      footer={
        <Button
          label="Save trim"
          isDisabled={!hasChanges}
          isLoading={save.isPending}
          onPress={() => void confirmTrim()}
        />
      }
    >
      {bounds.endOffsetSec - bounds.startOffsetSec < session.durationSec && (
        <Banner
          tone="neutral"
          message="Part of this is trimmed off."
          action={{
            label: 'Show all',
            onPress: () => setBounds({ startOffsetSec: 0, endOffsetSec: session.durationSec }),
          }}
        />
      )}
      {points.length > 1 ? (
        <SessionMap
          points={points}
          gaitSegments={track.gaitSegments}
          pauses={track.pauses}
          keptRange={keptRange}
          topInset={spacing.lg}
          style={styles.map}
        />
      ) : (
        <KeptTimeCard range={range} pauses={track.pauses} />
      )}
      <TrimBar segments={track.gaitSegments} bounds={bounds} range={range} onMoveEdge={moveEdge} />
      {track.gaitSegments.length > 0 && <GaitLegend />}
      <Column>
        <TrimEdgeRow
          label="Start"
          timeOfDay={formatTimeOfDay(formatter, session, range.startOffsetSec)}
          removedSec={range.startOffsetSec - bounds.startOffsetSec}
          onMove={(changeSec) => moveEdge('startOffsetSec', range.startOffsetSec + changeSec)}
        />
        <TrimEdgeRow
          label="End"
          timeOfDay={formatTimeOfDay(formatter, session, range.endOffsetSec)}
          removedSec={bounds.endOffsetSec - range.endOffsetSec}
          onMove={(changeSec) => moveEdge('endOffsetSec', range.endOffsetSec + changeSec)}
        />
      </Column>
    </ScrollScreen>
  );
}

export function TrimScreen({ route }: ScreenProps<'TrimSession'>) {
  return (
    <TrackLoader sessionId={route.params.sessionId}>
      {(session, track) => <TrimEditor session={session} track={track} />}
    </TrackLoader>
  );
}

const styles = StyleSheet.create({ map: { flexGrow: 1, minHeight: 180, borderRadius: radius.card } });
