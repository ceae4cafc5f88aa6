import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `text` aloud when it changes. VoiceOver and TalkBack do not do so for `role="alert"`. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
