import { sumDurationSec } from '@ride/core/analysis/offsetRanges';
import { formatDuration } from '@ride/core/formatting/text';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@ride/core/time/durations';
import { useEffect, useState } from 'react';
import { FakeWatch } from '../fakes/FakeWatch';
import { PanelButton, PanelSection, PanelToggle, type PanelProps } from './controls';
import { HealthSection } from './HealthSection';
import { usePolling } from './usePolling';

const REPORT_INTERVAL_MS = 5 * MS_PER_SECOND;
const SKIP_MINUTES = 20;

export function WatchSection({ device }: PanelProps) {
  const { watchSession, clock } = device;
  const [watch] = useState(() => new FakeWatch(device));
  const [isPaired, setIsPaired] = useState(false);
  usePolling();
  useEffect(() => watch.connect(), [watch]);
  useEffect(() => {
    const interval = setInterval(() => watch.reportProgress(), REPORT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [watch]);

  function setPaired(isOn: boolean) {
    watchSession.setStatus(isOn ? 'installed' : 'unpaired');
    setIsPaired(isOn);
  }

  function skipAhead() {
    clock.advanceMs(SKIP_MINUTES * MS_PER_MINUTE);
    watch.reportProgress();
  }

  const report = watch.latestReport;
  const account = watchSession.context?.account;
  return (
    <>
      <PanelSection title="Watch">
        <PanelToggle label="Watch paired" onChange={setPaired} />
        <PanelToggle label="Phone out of range" onChange={(isOn) => watch.setPhoneInRange(!isOn)} />
        {isPaired && account && !report && (
          <div>
            {[...account.horses, { id: null, name: 'another horse' }].map(({ id, name }) => (
              <PanelButton key={id} label={`Start on ${name}`} onPress={() => watch.startRide(id)} />
            ))}
          </div>
        )}
        {report && (
          <div>
            <p>{`${report.kind}, ${report.status}, ${formatDuration(report.offsetSec - sumDurationSec(report.pauses))}`}</p>
            {report.source === 'watch' && (
              <PanelButton label={`Ride ${SKIP_MINUTES} minutes`} onPress={skipAhead} />
            )}
            {report.status === 'paused' ? (
              <PanelButton label="Resume on watch" onPress={() => watch.selectStatus('recording')} />
            ) : (
              <PanelButton label="Pause on watch" onPress={() => watch.selectStatus('paused')} />
            )}
            <PanelButton label="End on watch" onPress={() => watch.selectStatus('finished')} />
          </div>
        )}
      </PanelSection>
      <HealthSection device={device} />
    </>
  );
}
