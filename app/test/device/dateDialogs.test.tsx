import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {AndroidDateDialog} from '../../src/device/native/AndroidDateDialog';
import {IosDateDialog} from '../../src/device/native/IosDateDialog';
import '../../src/i18n/i18n';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const dialog = {
  label: 'Date de naissance',
  value: '2000-01-01',
  earliest: '1907-01-07',
  latest: '2027-01-07',
  onPick: jest.fn(),
  onCancel: jest.fn(),
};

// The ends of a day in the phone's zone: outside UTC, one of them is another day there.
const picks = [
  ['1958-04-12', new Date(1958, 3, 12, 0, 0)],
  ['2010-06-15', new Date(2010, 5, 15, 23, 59)],
];

describe('on Android', () => {
  const opened = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test.each(picks)('%s can be picked', (day, date) => {
    render(<AndroidDateDialog {...dialog} />);
    expect(opened().minimumDate.getFullYear()).toBe(1907);
    opened().onValueChange({}, date);
    expect(dialog.onPick).toHaveBeenCalledWith(day);
  });

  test('dismissing picks nothing', () => {
    render(<AndroidDateDialog {...dialog} />);
    opened().onDismiss();
    expect(dialog.onCancel).toHaveBeenCalled();
    expect(dialog.onPick).not.toHaveBeenCalled();
  });

  test('the dialog opens once, and closes with its screen', () => {
    render(<AndroidDateDialog {...dialog} />);
    screen.rerender(<AndroidDateDialog {...dialog} onPick={jest.fn()} />);
    screen.unmount();
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  function turnWheelsAndPress(date, name) {
    render(<IosDateDialog {...dialog} />);
    fireEvent(
      screen.UNSAFE_getByType('DateTimePicker'),
      'valueChange',
      {},
      date,
    );
    fireEvent.press(screen.getByRole('button', {name}));
  }

  test.each(picks)('%s can be picked', (day, date) => {
    turnWheelsAndPress(date, 'Terminé');
    expect(dialog.onPick.mock.calls).toEqual([[day]]);
  });

  test('cancelling picks nothing', () => {
    turnWheelsAndPress(new Date(2010, 5, 15), 'Annuler');
    expect(dialog.onCancel).toHaveBeenCalled();
    expect(dialog.onPick).not.toHaveBeenCalled();
  });
});
