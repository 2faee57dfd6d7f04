import {View} from 'react-native';
import {Text} from '../Text/Text';
import {DashedRule} from './DashedRule';

export interface Fact {
  label: string;
  value: string;
  /** A second line under the label. */
  detail?: string;
  money?: boolean;
}

export interface Facts {
  facts: readonly Fact[];
  total?: Pick<Fact, 'label' | 'value'>;
}

function FactRow({label, value, detail, money}: Fact) {
  return (
    <View accessible className="flex-row items-start justify-between gap-4">
      <View className="max-w-[62%]">
        <Text colour="ink-soft">{label}</Text>
        {detail !== undefined && (
          <Text variant="small" colour="ink-hint">
            {detail}
          </Text>
        )}
      </View>
      <Text
        weight="semibold"
        colour={money ? 'violet-ink' : 'ink'}
        atEnd
        className="shrink">
        {value}
      </Text>
    </View>
  );
}

export function FactList({facts, total}: Facts) {
  return (
    <View className="gap-3 self-stretch">
      {facts.map((fact, row) => (
        <FactRow key={row} {...fact} />
      ))}
      {total && (
        <>
          <DashedRule />
          <View
            accessible
            className="flex-row flex-wrap items-center justify-between gap-x-4">
            <Text variant="title">{total.label}</Text>
            <Text variant="heading" role="none" colour="violet-ink">
              {total.value}
            </Text>
          </View>
        </>
      )}
    </View>
  );
}
