import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** The phones' screen readers do not read out an alert just for its role. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
