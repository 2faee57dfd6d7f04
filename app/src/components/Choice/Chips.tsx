import {clsx} from 'clsx';
import {Pressable, ScrollView} from 'react-native';
import {Text} from '../Text/Text';

interface Props<Value> {
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of pills with one chosen. It scrolls out over the page's gutter. */
export function Chips<Value>({label, options, value, onChange}: Props<Value>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0"
      contentContainerClassName="grow gap-2 px-5">
      {options.map(option => {
        const isChosen = option.value === value;
        const ink = isChosen ? 'on-action' : 'ink-soft';
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-11 flex-row items-center rounded-full border px-4 active:opacity-70',
              isChosen ? 'border-action bg-action' : 'border-hairline bg-card',
            )}>
            <Text variant="title" colour={ink}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}
