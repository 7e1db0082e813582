import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver speak each new message, because the alert role announces nothing on iOS. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
