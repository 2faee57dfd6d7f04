import {Portal} from '@gorhom/portal';
import {useEffect, useId, useState} from 'react';
import {MOTION_MS} from '../../theme/metrics';
import {SheetPanel, type SheetProps} from './SheetPanel';

/** A modal bottom sheet. Keep text fields out of it. */
export function Sheet(props: SheetProps) {
  const {open} = props;
  // The host lists sheets by place: unkeyed, one would take over a closing one's state.
  const key = useId();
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
        <SheetPanel key={key} {...props} />
      </Portal>
    )
  );
}
