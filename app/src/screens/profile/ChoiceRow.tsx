import {useState} from 'react';
import {View} from 'react-native';
import {OptionPill} from '../../components/Choice/OptionPill';
import type {Glyph} from '../../components/Icon/Icon';
import {MenuRow} from '../../components/Menu/MenuRow';
import {Sheet} from '../../components/Sheet/Sheet';

interface Props<Choice> {
  glyph: Glyph;
  label: string;
  choices: readonly Choice[];
  chosen: Choice;
  nameOf: (choice: Choice) => string;
  onChoose: (choice: Choice) => void;
}

/** A setting's row, and the sheet that changes it. */
export function ChoiceRow<Choice extends string>({
  glyph,
  label,
  choices,
  chosen,
  nameOf,
  onChoose,
}: Props<Choice>) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <MenuRow
        glyph={glyph}
        label={label}
        value={nameOf(chosen)}
        onPress={() => setOpen(true)}
      />
      <Sheet open={isOpen} onClose={() => setOpen(false)} title={label}>
        <View role="radiogroup" aria-label={label} className="gap-2">
          {choices.map(choice => (
            <OptionPill
              key={choice}
              label={nameOf(choice)}
              selected={choice === chosen}
              onPress={() => {
                onChoose(choice);
                setOpen(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
