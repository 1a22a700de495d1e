import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { dateTimePicker } from '@/lib/device/date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_DATE = new Date(2090, 2, 10, 8, 0);
const PICKED_DATE = new Date(2090, 2, 10, 19, 30);

if (Platform.OS === 'android') {
  test('dialog reports the picked time', () => {
    const onChange = jest.fn();
    dateTimePicker.openDialog({ mode: 'time', value: INITIAL_DATE, onChange });

    jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0].onValueChange({}, PICKED_DATE);

    expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
  });
} else {
  test('inline picker reports the picked time', () => {
    const onChange = jest.fn();
    render(<dateTimePicker.InlinePicker mode="time" value={INITIAL_DATE} onChange={onChange} />);

    fireEvent(screen.root, 'valueChange', {}, PICKED_DATE);

    expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
  });
}
