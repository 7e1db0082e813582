import type { SessionKind } from '@ride/core/sessions/session';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { IconBadge } from '../../../ui/badges';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { useRecordingStore } from '../RecordingContext';
import { SESSION_NOUNS } from '../recordingText';
import { useRecordingCommand } from '../useRecordingCommand';

/** Explains a recording that was recovered after the app was killed. */
export function RecoveryCard({ kind, wasPaused }: { kind: SessionKind; wasPaused: boolean }) {
  const store = useRecordingStore();
  const runCommand = useRecordingCommand();
  return (
    <Card variant="list">
      <ListRow
        title={`Your ${SESSION_NOUNS[kind]} is safe`}
        subtitle="It’s paused where the app closed. Resume from here, or finish and save it."
        leading={<IconBadge icon={ShieldCheckIcon} />}
      />
      {!wasPaused && (
        <Button
          label="Resume and count the missed time"
          variant="plain"
          size="compact"
          onPress={() => runCommand(() => store.resume({ isInterruptionCounted: true }))}
        />
      )}
    </Card>
  );
}
