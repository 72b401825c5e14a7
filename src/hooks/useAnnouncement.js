import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a phone's screen reader say each new `message`, after earlier ones. A
 * browser lacks the function, and announces an element with `role="alert"`.
 */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibilityWithOptions?.(message, {
        queue: true,
      });
    }
  }, [message]);
}
