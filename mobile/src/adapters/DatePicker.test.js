import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { DatePicker } from './DatePicker';

// One mock serves as both the iOS component and Android's `open`, which take the same options.
jest.mock('@react-native-community/datetimepicker', () => {
  const picker = jest.fn();
  return {
    __esModule: true,
    default: picker,
    DateTimePickerAndroid: { open: picker, dismiss: jest.fn() },
  };
});

it('reports the date that the native picker passes after its event', () => {
  const onChange = jest.fn();
  const pickedDate = new Date(1984, 5, 14);
  render(<DatePicker mode="date" value={new Date()} onChange={onChange} />);

  DateTimePicker.mock.lastCall[0].onValueChange({ nativeEvent: {} }, pickedDate);

  expect(onChange).toHaveBeenCalledWith(pickedDate);
});
