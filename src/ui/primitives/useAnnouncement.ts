import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Phones don't speak an alert role by themselves, as browsers do. */
export function useAnnouncement(text: string | null | undefined, { interrupt = false } = {}): void {
  useEffect(() => {
    if (!text) return;
    // Unqueued, VoiceOver would cut off an urgent banner to say "saved".
    if (Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: !interrupt });
    else AccessibilityInfo.announceForAccessibility(text);
  }, [text, interrupt]);
}
