import type { SessionWithRelations } from '@ride/client/sessions/listSessionPage';
import { requeueSession } from '@ride/client/sync/requeueRows';
import { FREE_HISTORY_DAY_COUNT } from '@ride/core/entitlements/getEntitlement';
import { sumGaitSec } from '@ride/core/sessions/sessionContent';
import { CloudArrowDownIcon } from 'phosphor-react-native/src/icons/CloudArrowDown';
import { CloudWarningIcon } from 'phosphor-react-native/src/icons/CloudWarning';
import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { useAccountServices } from '../../../state/AccountServices';
import { useAction } from '../../../state/queries';
import { useRider } from '../../../state/RiderContext';
import { Banner } from '../../../ui/Banner';
import { usePendingData } from '../../recording/ProcessingNotice';
import { TRACK_UNAVAILABLE_MESSAGES } from '../sessionText';
import type { TrackState } from '../useTrack';

const LIMITED_PROJECTION_MESSAGES = {
  totals_only: 'This private ride shows totals only.',
  plan_result: 'You see this session’s time and how it followed the plan.',
};

function RejectedUploadNotice({ sessionId }: { sessionId: string }) {
  const { database } = useAccountServices();
  const retry = useAction({
    errorTitle: 'Couldn’t try again',
    run: () => requeueSession(database, sessionId),
  });
  return (
    <Banner
      tone="danger"
      icon={CloudWarningIcon}
      title="This session wasn’t uploaded"
      message="It’s safe on this phone, but isn’t backed up yet."
      action={{ label: 'Retry', onPress: () => retry.mutate() }}
    />
  );
}

function RouteNotice({ session }: { session: SessionWithRelations }) {
  if (!session.hasWeakGps) return null;
  return session.distanceM > 0 ? (
    <Banner
      tone="neutral"
      icon={GpsSlashIcon}
      title="Indoors or weak GPS"
      message="The distance is partial and sets no speed record."
    />
  ) : (
    <Banner
      tone="neutral"
      icon={GpsSlashIcon}
      title="No route"
      message="Indoors or weak GPS, or location was off."
    />
  );
}

function MissingGaitsNotice({ session }: { session: SessionWithRelations }) {
  const isAwaitingGaits = usePendingData()?.some(
    ({ sessionId, source }) => sessionId === session.id && source === 'motion',
  );
  if (isAwaitingGaits || session.kind !== 'ride' || session.source === 'manual' || sumGaitSec(session) > 0)
    return null;
  const message =
    session.source === 'import'
      ? 'Imported rides have no gaits, because activity files don’t hold the horse’s movement.'
      : 'Gaits are measured by the rider’s phone, which sensed no movement of the horse.';
  return <Banner tone="neutral" icon={InfoIcon} title="No gaits" message={message} />;
}

/** A manual entry can have a date that the free tier does not list. */
function UnlistedNotice({ session }: { session: SessionWithRelations }) {
  const { historyStartDate } = useRider();
  if (historyStartDate === null || session.localStartDate >= historyStartDate) return null;
  return (
    <Banner
      icon={LockSimpleIcon}
      message={`This is saved, but sessions older than ${FREE_HISTORY_DAY_COUNT} days are listed only with Premium.`}
    />
  );
}

/** Explains whatever this session lacks. */
export function SessionNotices({
  session,
  trackState,
}: {
  session: SessionWithRelations;
  trackState: TrackState;
}) {
  if (session.projection === 'totals_only' || session.projection === 'plan_result')
    return (
      <Banner
        tone="neutral"
        icon={LockSimpleIcon}
        message={LIMITED_PROJECTION_MESSAGES[session.projection]}
      />
    );
  return (
    <>
      {session.syncState === 'rejected' && <RejectedUploadNotice sessionId={session.id} />}
      {trackState.status === 'unavailable' && (
        <Banner
          icon={CloudArrowDownIcon}
          message={TRACK_UNAVAILABLE_MESSAGES[trackState.cause]}
          action={trackState.cause === 'error' ? { label: 'Retry', onPress: trackState.retry } : undefined}
        />
      )}
      <UnlistedNotice session={session} />
      <RouteNotice session={session} />
      <MissingGaitsNotice session={session} />
    </>
  );
}
