import {Portal} from '@gorhom/portal';
import {useEffect, useState} from 'react';
import {MOTION_MS} from '../../theme/metrics';
import {SheetPanel, type SheetProps} from './SheetPanel';

/** A modal bottom sheet. Keep text fields out of it. */
export function Sheet(props: SheetProps) {
  const {open} = props;
  const [isLingering, setLingering] = useState(false);

  // Once closed, the panel stays for as long as it takes to slide away.
  useEffect(() => {
    if (open) {
      setLingering(true);
      return;
    }
    const timer = setTimeout(() => setLingering(false), MOTION_MS);
    return () => clearTimeout(timer);
  }, [open]);

  return (
    (open || isLingering) && (
      <Portal>
        <SheetPanel {...props} />
      </Portal>
    )
  );
}
