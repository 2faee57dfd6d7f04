import {plusMonths} from '@douz/domain/rules/calendar';
import {clsx} from 'clsx';
import Calendar from 'iconsax-react-native/dist/esm/Calendar';
import {useState} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable} from 'react-native';
import {useDevice} from '../../device/DeviceProvider';
import {useFormat} from '../../i18n/useFormat';
import {useToday} from '../../utils/hooks/clock';
import {useLocked} from '../../utils/lock/useLocked';
import {Icon} from '../Icon/Icon';
import {Text} from '../Text/Text';
import {boxClasses, type BoundField} from './field';
import {FieldFrame} from './FieldFrame';

const EARLIEST_BIRTH = '1900-01-01';

interface Props<Values extends FieldValues, Output> extends BoundField<
  Values,
  Output
> {
  /** The picker opens this many years back, to save scrolling. */
  likelyAge?: number;
}

/** A date of birth, from the phone's own picker. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  likelyAge = 10,
}: Props<Values, Output>) {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const {DateDialog} = useDevice();
  const isLocked = useLocked();
  const {field, fieldState} = useController({control, name});
  const [isOpen, setOpen] = useState(false);
  const shown = field.value
    ? format.date(field.value, 'long')
    : t('fields.chooseDate');

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <Pressable
        role="button"
        aria-label={format.list([label, shown])}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        className={clsx(
          boxClasses({invalid: fieldState.invalid, focused: isOpen}),
          'gap-3 px-4 py-2 active:opacity-70',
        )}>
        <Text colour={field.value ? 'ink' : 'ink-hint'} className="flex-1">
          {shown}
        </Text>
        <Icon glyph={Calendar} size={20} colour="ink-soft" />
      </Pressable>
      {isOpen && !isLocked && (
        <DateDialog
          label={label}
          value={field.value || plusMonths(today, -12 * likelyAge)}
          earliest={EARLIEST_BIRTH}
          latest={today}
          onPick={date => {
            setOpen(false);
            field.onChange(date);
          }}
          onCancel={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
