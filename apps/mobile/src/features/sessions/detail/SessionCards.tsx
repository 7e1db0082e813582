import type { SessionWithRelations } from '@ride/client/sessions/listSessionPage';
import { computeTurningBalance } from '@ride/core/sessions/computeTurningBalance';
import { sumGaitSec } from '@ride/core/sessions/sessionContent';
import { PlanResultCard } from '../../plans/PlanResultCard';
import { ProcessingNotice } from '../../recording/ProcessingNotice';
import type { TrackState } from '../useTrack';
import { BalanceCard } from './BalanceCard';
import { DeeperStats } from './DeeperStats';
import { GaitsCard } from './GaitsCard';
import { HeartRateCard } from './HeartRateCard';
import { ActionsCard, NotesCard, VisibilityCard } from './RecorderCards';
import { SessionFigures } from './SessionFigures';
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
  const hasTrack = isRecorder || projection === 'shared';
  const hasGaits = projection !== 'plan_result' && sumGaitSec(session) > 0;
  const hasBalance = kind === 'ride' && (hasGaits || Boolean(computeTurningBalance(session)?.advice));

  return (
    <>
      <SessionHeading session={session} />
      <SessionFigures session={session} track={track} />
      <ProcessingNotice sessionId={session.id} />
      <SessionNotices session={session} trackState={trackState} />
      {hasGaits && <GaitsCard session={session} />}
      {projection !== 'totals_only' && <PlanResultCard session={session} />}
      {hasBalance && <BalanceCard session={session} />}
      <HeartRateCard session={session} track={track} />
      {hasTrack && <TransitionsCard session={session} />}
      <DeeperStats session={session} track={track} />
      {isRecorder && <NotesCard session={session} />}
      {isRecorder && kind === 'ride' && <VisibilityCard session={session} />}
      {isRecorder && <ActionsCard session={session} />}
    </>
  );
}
