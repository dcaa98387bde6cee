import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

const shown: unknown[] = [];

/**
 * Has a screen reader say a message as it appears, which on a phone no role does. Of those with
 * one `subject` that are shown together, as on several screens of the stack, only the first is said.
 */
export function useSpoken(text?: string, subject: unknown = text): void {
  const latest = useRef(text);
  latest.current = text;
  useEffect(() => {
    if (latest.current && !shown.includes(subject)) {
      AccessibilityInfo.announceForAccessibilityWithOptions(latest.current, {
        queue: true,
      });
    }
    shown.push(subject);
    return () => {
      shown.splice(shown.indexOf(subject), 1);
    };
  }, [subject]);
}
