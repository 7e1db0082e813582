import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

export interface FieldNoteProps {
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** The text below an input. An error is also spoken, because the alert role announces nothing on iOS. */
export function FieldNote({ hint, error }: FieldNoteProps) {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);
  const note = error ?? hint;
  if (note === undefined) return null;
  return (
    <Text variant="caption" color={error ? 'danger' : 'textSecondary'} role={error ? 'alert' : undefined}>
      {note}
    </Text>
  );
}
