import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldNoteProps {
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** The text below an input. */
export function FieldNote({ hint, error }: FieldNoteProps) {
  useAnnouncement(error);
  const note = error ?? hint;
  if (note === undefined) return null;
  return (
    <Text variant="caption" color={error ? 'danger' : 'textSecondary'} role={error ? 'alert' : undefined}>
      {note}
    </Text>
  );
}
