import { DateTime } from 'luxon';
import { useState } from 'react';
import type { DisplaySettings } from '../preview/PhoneFrame';
import { callDevRoute } from './callDevRoute';
import { PanelButton, PanelSection, PanelToggle, type PanelProps } from './controls';

export interface DisplayProps {
  display: DisplaySettings;
  onDisplayChange: (display: DisplaySettings) => void;
}

export function PhoneSection({ device, display, onDisplayChange }: PanelProps & DisplayProps) {
  const [localTime, setLocalTime] = useState(() =>
    DateTime.fromMillis(device.clock.getNowMs()).toFormat("yyyy-MM-dd'T'HH:mm"),
  );

  async function applyDate() {
    const instant = new Date(localTime).toISOString();
    await callDevRoute(device, 'PUT', 'clock', { instant });
    device.clock.setInstant(instant);
    // A rider changes the date in Settings, and then returns to the app.
    device.appLifecycle.setInForeground(true);
  }

  return (
    <PanelSection title="Phone">
      <PanelToggle label="Airplane mode" onChange={(isOn) => device.networkMonitor.setOnline(!isOn)} />
      <PanelToggle label="In background" onChange={(isOn) => device.appLifecycle.setInForeground(!isOn)} />
      <PanelToggle label="Storage full" onChange={(isOn) => device.databaseStorage.setDiskFull(isOn)} />
      <PanelToggle
        label="Storage unreadable"
        onChange={(isOn) => device.databaseStorage.setReadMode(isOn ? 'failing' : 'normal')}
      />
      <PanelToggle
        label="200% text"
        onChange={(isOn) => onDisplayChange({ ...display, fontScale: isOn ? 2 : 1 })}
      />
      <div>
        {(['small', 'regular', 'large'] as const).map((model) => (
          <label key={model}>
            <input
              type="radio"
              checked={display.model === model}
              onChange={() => onDisplayChange({ ...display, model })}
            />
            {model}
          </label>
        ))}
      </div>
      <div>
        <input
          type="datetime-local"
          aria-label="Date and time"
          value={localTime}
          onChange={(event) => setLocalTime(event.target.value)}
        />
        <PanelButton label="Set date" onPress={applyDate} />
      </div>
      <PanelButton label="Kill and restart the app" onPress={() => location.reload()} />
    </PanelSection>
  );
}
