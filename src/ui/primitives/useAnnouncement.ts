import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Phones don't speak an alert role by themselves, as browsers do. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
