import {clsx} from 'clsx';
import {MenuItem} from 'react-aria-components';
import {Icon, type Glyph} from '../Icon/Icon';

export interface MenuAction {
  label: string;
  glyph?: Glyph;
  destructive?: boolean;
  onAction: () => void;
}

export function MenuRow({label, glyph, destructive, onAction}: MenuAction) {
  return (
    <MenuItem
      textValue={label}
      onAction={onAction}
      className={clsx('menu-row', destructive && 'text-danger-ink')}>
      {glyph && (
        <Icon glyph={glyph} className={clsx(!destructive && 'text-ink-soft')} />
      )}
      {label}
    </MenuItem>
  );
}
