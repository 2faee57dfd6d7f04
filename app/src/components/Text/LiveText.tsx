import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Text} from './Text';

/** A centred count or position, which screen readers read out when it changes. */
export function LiveText({children}: {children: string}) {
  const last = useRef(children);
  // On a text, only a browser heeds `aria-live`.
  useEffect(() => {
    if (children !== last.current) {
      last.current = children;
      AccessibilityInfo.announceForAccessibility(children);
    }
  }, [children]);

  return (
    <Text variant="title" centred aria-live="polite">
      {children}
    </Text>
  );
}
