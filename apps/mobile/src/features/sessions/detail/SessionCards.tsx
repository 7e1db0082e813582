import type { SessionWithRelations } from '@ride/client/sessions/listSessionPage';
import { SessionFigures } from './SessionFigures';
import type { TrackState } from '../useTrack';
import { BalanceCard } from './BalanceCard';
import { DeeperStats } from './DeeperStats';
import { GaitsCard, sumGaitSec } from './GaitsCard';
import { HeartRateCard } from './HeartRateCard';
import { ActionsCard, NotesCard, VisibilityCard } from './RecorderCards';
import { SessionHeading } from './SessionHeading';
import { SessionNotices } from './SessionNotices';
import { TransitionsCard } from './TransitionsCard';

/** Everything below the map, as far as the viewer's projection allows. */
export function SessionCards({
  session,
  trackState,
}: {
  session: SessionWithRelations;
  trackState: TrackState;
}) {
  const { kind, projection } = session;
  const track = trackState.status === 'loaded' ? trackState.track : null;
  const isRecorder = projection === 'full';
  const hasGaits = sumGaitSec(session) > 0;
  const hasBalance = kind === 'ride' && (hasGaits || session.leftTurnSec + session.rightTurnSec > 0);
  const summary = (
    <>
      <SessionHeading session={session} />
      <SessionFigures session={session} />
    </>
  );
  if (projection === 'plan_result') return summary;
  return (
    <>
      {summary}
      <SessionNotices session={session} trackState={trackState} />
      {hasGaits && <GaitsCard session={session} />}
      {hasBalance && <BalanceCard session={session} />}
      <HeartRateCard session={session} track={track} />
      {projection !== 'totals_only' && <TransitionsCard session={session} />}
      <DeeperStats session={session} track={track} />
      {isRecorder && <NotesCard session={session} />}
      {isRecorder && kind === 'ride' && <VisibilityCard session={session} />}
      {isRecorder && <ActionsCard session={session} />}
    </>
  );
}
