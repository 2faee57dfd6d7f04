import {InfoCircle, TickCircle} from 'iconsax-reactjs';
import {
  Text,
  UNSTABLE_Toast as Toast,
  UNSTABLE_ToastContent as ToastContent,
  UNSTABLE_ToastRegion as ToastRegion,
} from 'react-aria-components';
import {IconButton} from '../Button/IconButton';
import {IconDisc} from '../Icon/IconDisc';
import {Cross} from '../Icon/marks';
import {toasts} from './toast';

const GLYPHS = {success: TickCircle, danger: InfoCircle};

export function ToastHost() {
  return (
    <ToastRegion
      queue={toasts}
      className="pointer-events-none fixed inset-x-4 top-4 z-50 mx-auto max-w-sm outline-none print:hidden xl:start-[26rem]">
      {({toast}) => (
        <Toast
          toast={toast}
          className="focus-ring flex items-center gap-3 rounded-3xl border border-hairline bg-raised p-2 shadow-floating motion-safe:animate-rise">
          <IconDisc
            glyph={GLYPHS[toast.content.tone]}
            tone={toast.content.tone}
          />
          <ToastContent className="min-w-0 flex-1">
            <Text slot="title">{toast.content.text}</Text>
          </ToastContent>
          <IconButton
            slot="close"
            glyph={Cross}
            className="pointer-events-auto"
          />
        </Toast>
      )}
    </ToastRegion>
  );
}
