import {Menu, MenuTrigger, Popover} from 'react-aria-components';
import {Button} from '../Button/Button';
import {IconButton} from '../Button/IconButton';
import type {Glyph} from '../Icon/Icon';
import {Dots} from '../Icon/marks';
import {MenuRow, type MenuAction} from './MenuRow';

interface Props {
  label: string;
  actions: readonly MenuAction[];
  glyph?: Glyph;
  /** Shown beside the glyph, except on a phone. */
  text?: string;
  isPending?: boolean;
}

export function ActionMenu({
  label,
  actions,
  glyph = Dots,
  text,
  isPending,
}: Props) {
  return (
    <MenuTrigger>
      {text ? (
        <Button
          aria-label={label}
          variant="secondary"
          glyph={glyph}
          isPending={isPending}
          className="max-sm:px-3">
          <span className="max-sm:hidden">{text}</span>
        </Button>
      ) : (
        <IconButton glyph={glyph} label={label} />
      )}
      <Popover placement="bottom end" className="popover min-w-52">
        <Menu className="outline-none">
          {actions.map(action => (
            <MenuRow key={action.label} {...action} />
          ))}
        </Menu>
      </Popover>
    </MenuTrigger>
  );
}
