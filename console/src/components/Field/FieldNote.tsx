import {InfoCircle} from 'iconsax-reactjs';
import {FieldError, Text} from 'react-aria-components';
import {Icon} from '../Icon/Icon';

/** The line under a field, kept even when empty so that nothing jumps. */
export function FieldNote({hint, problem}: {hint?: string; problem?: string}) {
  return (
    <div aria-live="polite" className="min-h-5 text-small">
      <FieldError className="flex gap-1 pb-1 text-danger-ink">
        <Icon glyph={InfoCircle} size={16} />
        {problem}
      </FieldError>
      {hint && !problem && (
        <Text
          slot="description"
          className="block pb-2 font-normal text-ink-hint">
          {hint}
        </Text>
      )}
    </div>
  );
}
