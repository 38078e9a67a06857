import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has TalkBack and VoiceOver speak `message` when it appears. Neither speaks an alert role. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
