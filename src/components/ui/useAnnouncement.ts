import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has a phone's screen reader say the text, after whatever it is saying. */
export function announce(text: string) {
  if (Platform.OS === 'web') return;
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** Announces the text as it changes. Browsers read the element that takes the returned props. */
export function useAnnouncement(text: string) {
  useEffect(() => announce(text), [text]);
  return { role: 'alert' } as const;
}
