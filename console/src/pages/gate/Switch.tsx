import {ToggleButton} from 'react-aria-components';
import {Icon, type Glyph} from '../../components/Icon/Icon';

interface Props {
  glyph: Glyph;
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({glyph, label, isOn, onChange}: Props) {
  return (
    <ToggleButton isSelected={isOn} onChange={onChange} className="chip">
      <Icon glyph={glyph} variant={isOn ? 'Bold' : 'Linear'} />
      <span className="max-sm:sr-only">{label}</span>
    </ToggleButton>
  );
}
