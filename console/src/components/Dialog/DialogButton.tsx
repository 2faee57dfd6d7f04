import {AddCircle} from 'iconsax-reactjs';
import {useState, type ComponentProps, type ReactNode} from 'react';
import {Button} from '../Button/Button';

export type DialogOpener = (onClose: () => void) => ReactNode;

interface Props extends Pick<
  ComponentProps<typeof Button>,
  'variant' | 'glyph' | 'className'
> {
  label: string;
  children: DialogOpener;
}

/** A button that opens a dialog, which starts afresh each time. */
export function DialogButton({label, children, ...look}: Props) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button glyph={AddCircle} {...look} onPress={() => setOpen(true)}>
        {label}
      </Button>
      {isOpen && children(() => setOpen(false))}
    </>
  );
}
