import {use} from 'react';
import {ComboBoxStateContext, Group, Input} from 'react-aria-components';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../Button/IconButton';
import type {ControlProps} from '../Field/FieldLabel';
import {Icon, type Glyph} from '../Icon/Icon';
import {ChevronDown} from '../Icon/marks';

interface Props extends Pick<ControlProps, 'ref'> {
  glyph?: Glyph;
  placeholder?: string;
}

/** A click shows every option, and typing replaces the present one. */
export function ComboInput({glyph, placeholder, ref}: Props) {
  const {t} = useTranslation();
  const combo = use(ComboBoxStateContext);
  return (
    <Group className="field-box">
      {glyph && <Icon glyph={glyph} className="text-ink-soft" />}
      <Input
        ref={ref}
        placeholder={placeholder ?? t('common.search')}
        onFocus={event => event.target.select()}
        onClick={event => {
          if (!combo?.isOpen) {
            event.currentTarget.select();
            combo?.open(null, 'manual');
          }
        }}
        className="field-input text-ellipsis"
      />
      <IconButton glyph={ChevronDown} className="-me-3 -ms-2" />
    </Group>
  );
}
