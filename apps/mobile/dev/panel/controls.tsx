import { useState, type ReactNode } from 'react';
import type { PreviewDevice } from '../preview/createPreviewDevice';

export interface PanelProps {
  device: PreviewDevice;
}

export function PanelSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface PanelToggleProps {
  label: string;
  isInitiallyOn?: boolean;
  onChange: (isOn: boolean) => void;
}

export function PanelToggle({ label, isInitiallyOn = false, onChange }: PanelToggleProps) {
  return (
    <label>
      <input
        type="checkbox"
        defaultChecked={isInitiallyOn}
        onChange={(event) => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}

/** A button that is disabled while its action runs, and shows the action's failure. */
export function PanelButton({ label, onPress }: { label: string; onPress: () => Promise<void> | void }) {
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState('');
  async function runAction() {
    setIsRunning(true);
    setErrorMessage('');
    try {
      await onPress();
    } catch (error) {
      setErrorMessage(String(error));
    }
    setIsRunning(false);
  }
  return (
    <>
      <button disabled={isRunning} onClick={() => void runAction()}>
        {label}
      </button>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </>
  );
}
