import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a phone's screen reader say the text whenever it changes. Browsers ignore
 * the call, and read the element that takes the returned props.
 */
export function useAnnouncement(text: string) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return { role: 'alert' } as const;
}
