import { formatDuration } from '@ride/core/formatting/text';
import type { Movement } from '@ride/core/test/simulator/movements';
import { MS_PER_SECOND } from '@ride/core/time/durations';
import { useEffect, useState } from 'react';
import type { Permission } from '../../src/platform/PermissionService';
import { createReplaySource } from '../fakes/createReplaySource';
import { PanelButton, PanelSection, PanelToggle, type PanelProps } from './controls';
import { readReplayFile } from './readReplayFile';

const PLAYBACK_RATES = [0, 1, 10, 60];
const SCRIPTS = [
  { label: 'Scripted hack', name: 'hack' },
  { label: 'Scripted arena', name: 'arena' },
  { label: 'Scripted run', name: 'run' },
] as const;
const MOVEMENTS: { label: string; movement: Movement; turnRateDegPerSec?: number }[] = [
  { label: 'Halt', movement: 'halt' },
  { label: 'Walk', movement: 'walk' },
  { label: 'Trot', movement: 'trot' },
  { label: 'Canter', movement: 'canter' },
  { label: 'Circle left', movement: 'trot', turnRateDegPerSec: 19 },
  { label: 'Circle right', movement: 'trot', turnRateDegPerSec: -19 },
  { label: 'On foot', movement: 'onFoot' },
  { label: 'Drive', movement: 'driving' },
];

function SourceControls({ device: { sensorRecorder } }: PanelProps) {
  const [sourceLabel, setSourceLabel] = useState('Halt');

  function renderButton(label: string, selectSource: () => void) {
    const onPress = () => {
      selectSource();
      setSourceLabel(label);
    };
    return <PanelButton key={label} label={label} onPress={onPress} />;
  }

  async function replayFile(file: File) {
    try {
      const replay = await readReplayFile(file);
      const durationSec = (replay.motionSamples.at(-1) ?? replay.locationFixes.at(-1))?.offsetSec ?? 0;
      sensorRecorder.setSource(createReplaySource(replay));
      setSourceLabel(`${file.name} (${formatDuration(durationSec)})`);
    } catch (error) {
      setSourceLabel(`unchanged, because ${file.name} was not read. ${String(error)}`);
    }
  }

  return (
    <>
      <p role="status">{`Source: ${sourceLabel}`}</p>
      <div>{SCRIPTS.map(({ label, name }) => renderButton(label, () => sensorRecorder.setScript(name)))}</div>
      <div>
        {MOVEMENTS.map(({ label, movement, turnRateDegPerSec }) =>
          renderButton(label, () => sensorRecorder.setMovement(movement, turnRateDegPerSec)),
        )}
      </div>
      <label>
        Replay
        <input
          type="file"
          accept=".csv,.gpx,.tcx,.gz"
          onChange={({ target }) => void (target.files?.[0] && replayFile(target.files[0]))}
        />
      </label>
    </>
  );
}

function TimeControls({ device: { sensorRecorder } }: PanelProps) {
  const [playbackRate, setPlaybackRate] = useState(1);
  const [skippedSec, setSkippedSec] = useState('60');

  useEffect(() => {
    const interval = setInterval(() => {
      if (playbackRate === 0 || !sensorRecorder.isRunning) return;
      // The wall clock has covered one second by itself.
      sensorRecorder.emitBatch();
      sensorRecorder.advance(playbackRate - 1);
    }, MS_PER_SECOND);
    return () => clearInterval(interval);
  }, [sensorRecorder, playbackRate]);

  return (
    <div>
      <label>
        Time
        <select
          aria-label="Playback rate"
          onChange={({ target }) => setPlaybackRate(Number(target.value))}
          value={playbackRate}
        >
          {PLAYBACK_RATES.map((rate) => (
            <option key={rate} value={rate}>
              {rate === 0 ? 'Stopped' : `${rate}×`}
            </option>
          ))}
        </select>
      </label>
      <input
        aria-label="Seconds to ride"
        inputMode="numeric"
        size={4}
        value={skippedSec}
        onChange={({ target }) => setSkippedSec(target.value)}
      />
      <PanelButton label="Ride seconds" onPress={() => sensorRecorder.advance(Number(skippedSec))} />
    </div>
  );
}

function PermissionToggle({ device, permission }: PanelProps & { permission: Permission }) {
  function setDenied(isDenied: boolean) {
    device.permissions.setStatus(permission, isDenied ? 'denied' : 'granted');
    // A rider changes a permission in Settings, and then returns to the app.
    device.appLifecycle.setInForeground(true);
  }
  const isDenied = device.permissions.readStatus(permission) === 'denied';
  return <PanelToggle label={`Deny ${permission}`} isInitiallyOn={isDenied} onChange={setDenied} />;
}

export function SensorSection({ device }: PanelProps) {
  const { sensorRecorder } = device;
  return (
    <PanelSection title="Sensors">
      <SourceControls device={device} />
      <TimeControls device={device} />
      <PanelToggle label="No GPS signal" onChange={(isOn) => (sensorRecorder.hasGpsSignal = !isOn)} />
      <PanelToggle label="Simulated pulse" onChange={(isOn) => (sensorRecorder.hasHeartRate = isOn)} />
      <PanelToggle label="App suspended" onChange={(isOn) => (sensorRecorder.isSuspended = isOn)} />
      <PermissionToggle device={device} permission="location" />
      <PermissionToggle device={device} permission="motion" />
    </PanelSection>
  );
}
