import {Header, MenuItem, MenuSection} from 'react-aria-components';
import type {ChoiceProps} from '../Choice/choice';
import {Icon} from '../Icon/Icon';
import {Tick} from '../Icon/marks';

/** A section of a menu in which one row is ticked. */
export function MenuChoice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <MenuSection
      selectionMode="single"
      selectedKeys={value ? [value] : []}
      className="mb-2 border-b border-hairline pb-2">
      <Header className="px-3 py-1 text-small text-ink-hint">{label}</Header>
      {options.map(option => (
        <MenuItem
          key={option.value}
          id={option.value}
          textValue={option.label}
          onAction={() => onChange(option.value)}
          className="menu-row justify-between">
          {option.label}
          {option.value === value && (
            <Icon glyph={Tick} className="text-lime-ink" />
          )}
        </MenuItem>
      ))}
    </MenuSection>
  );
}
