import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { press } from './testPhone';

/** Opens the `DateTimeInput` with this name and selects `time` in the platform's picker. */
export async function pickDateTime(name, time) {
  const selectTime = ({ onValueChange }) => onValueChange({}, new Date(time));
  if (Platform.OS === 'android') {
    jest.spyOn(DateTimePickerAndroid, 'open').mockImplementationOnce(selectTime);
    await press(name);
    return;
  }
  await press(name);
  await act(async () => selectTime(screen.UNSAFE_getByType(DateTimePicker).props));
  await press('Done');
}
