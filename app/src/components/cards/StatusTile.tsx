import {View} from 'react-native';
import type {Glyph} from '../Icon/Icon';
import {IconDisc} from '../Icon/IconDisc';
import {Surface} from '../Surface/Surface';
import {Text} from '../Text/Text';

interface Props {
  icon: Glyph;
  label: string;
  value: string;
  detail?: string;
  tone?: 'plain' | 'warning' | 'danger';
}

/** Two go side by side in a row. */
export function StatusTile({
  icon,
  label,
  value,
  detail,
  tone = 'plain',
}: Props) {
  const alarm = tone === 'plain' ? undefined : tone;
  return (
    <Surface rim={alarm} className="flex-1">
      <IconDisc glyph={icon} tone={alarm ?? 'lime'} />
      <View accessible className="gap-0.5">
        <Text variant="figure">{value}</Text>
        <Text variant="small" colour="ink-soft">
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="small" colour="ink-hint" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </View>
    </Surface>
  );
}
