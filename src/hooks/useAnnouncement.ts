import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say the text when it appears or changes. iOS ignores `aria-live`. */
export function useAnnouncement(text: string | null | undefined) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
