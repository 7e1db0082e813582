import type { LocationSnapshot } from '@ride/core/api/locationShareRoutes';
import { formatQuantity, Formatter } from '@ride/core/formatting/Formatter';
import { formatRoundedDuration, joinDetails } from '@ride/core/formatting/text';
import { SESSION_KIND_LABELS } from '@ride/core/sessions/sessionLabels';
import { MS_PER_SECOND, SECONDS_PER_MINUTE } from '@ride/core/time/durations';
import { LandscapeImage } from '../../pages/sendPage';
import { describeLiveStatus, formatClockTime, formatMinutes } from './describeLiveStatus';
import { RouteImage } from './RouteImage';

const COORDINATE_DIGIT_COUNT = 5;

export const LIVE_PAGE_STYLES = `
header, .status { display: flex; flex-direction: column; gap: 2px }
.status { padding: 12px 16px; border-radius: 14px; background: var(--primaryContainer); color: var(--primary); font-size: 15px }
.status strong { font-size: 17px }
.status.warning { background: var(--warningContainer); color: var(--onWarning) }
.route { width: 100%; border: 1px solid var(--border); border-radius: 20px; background: var(--mapBackground) }
.coordinates { font-size: 21px; font-variant-numeric: tabular-nums; user-select: all }
.links { display: flex; flex-wrap: wrap; gap: 8px }
.links .button { flex: 1 1 130px }
.links .button + .button { background: var(--primaryContainer); color: var(--primary) }`;

interface LivePageProps {
  riderName: string;
  snapshot: LocationSnapshot;
  receivedMs: number;
  nowMs: number;
}

function PositionCard({ snapshot, receivedMs, nowMs, formatter }: LivePageProps & { formatter: Formatter }) {
  const { position } = snapshot;
  if (!position) return null;
  const fixMs = receivedMs - position.ageSec * MS_PER_SECOND;
  const ageSec = (nowMs - fixMs) / MS_PER_SECOND;
  const accuracy = formatter.formatHeight(Math.ceil(position.accuracyM));
  const coordinates = [position.latitude, position.longitude].map((value) =>
    value.toFixed(COORDINATE_DIGIT_COUNT),
  );
  return (
    <section className="card">
      <h2>Last position</h2>
      <div>
        <strong className="coordinates">{coordinates.join(', ')}</strong>
        <p className="secondary">
          {joinDetails([
            ageSec < SECONDS_PER_MINUTE ? 'Just now' : `${formatMinutes(ageSec)} ago`,
            `${formatClockTime(fixMs, snapshot)} their time`,
          ])}
        </p>
        <p className="secondary">{`Accurate to ${formatQuantity(accuracy)}`}</p>
      </div>
      <div className="links">
        <a className="button" href={`https://maps.apple.com/?q=${coordinates.join()}`}>
          Apple Maps
        </a>
        <a className="button" href={`https://www.google.com/maps/search/?api=1&query=${coordinates.join()}`}>
          Google Maps
        </a>
      </div>
    </section>
  );
}

export function LivePage(props: LivePageProps) {
  const { riderName, snapshot, receivedMs, nowMs } = props;
  const { route, position, unitSystem = 'metric' } = snapshot;
  const formatter = new Formatter('en-GB', unitSystem);
  const status = describeLiveStatus(snapshot, receivedMs, nowMs);
  return (
    <>
      <header>
        <h1>{riderName}</h1>
        <p className="secondary">
          {joinDetails([
            SESSION_KIND_LABELS[snapshot.kind],
            snapshot.elapsedSec >= SECONDS_PER_MINUTE && formatRoundedDuration(snapshot.elapsedSec),
            snapshot.distanceM > 0 && formatQuantity(formatter.formatDistance(snapshot.distanceM)),
          ])}
        </p>
      </header>
      <p className={status.isWarning ? 'status warning' : 'status'}>
        <strong>{status.title}</strong>
        {status.explanation}
      </p>
      {position ? (
        <RouteImage route={route} position={position} unitSystem={unitSystem} />
      ) : (
        <LandscapeImage />
      )}
      <PositionCard {...props} formatter={formatter} />
      <p className="secondary">
        This is not an emergency service, and nobody is watching this page for you. If you’re worried, call
        them or the emergency services.
      </p>
    </>
  );
}
