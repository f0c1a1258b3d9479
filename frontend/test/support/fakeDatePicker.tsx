// @react-native-community/datetimepicker 8.4.4 as its source behaves.
import { useEffect } from 'react';
import { Platform } from 'react-native';

/** The one native picker: iOS reuses it, and Android shows one dialog at a time. */
export const datePicker = { open: undefined, dialogsOpened: 0, maximumDate: undefined };

export const DateTimePickerAndroid = {
  open(props) {
    datePicker.dialogsOpened++;
    datePicker.open = props;
  },
};

/** iOS sets the minimum first, while the maximum is still the last user's. */
function setBounds({ minimumDate, maximumDate }) {
  if (minimumDate > datePicker.maximumDate) throw new Error('The minimum is above the maximum');
  datePicker.maximumDate = maximumDate;
}

export default function DateTimePicker(props) {
  const { onChange, value } = props;
  useEffect(() => {
    if (Platform.OS === 'android') DateTimePickerAndroid.open(props);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the library's own list
  }, [onChange, value.getTime()]);
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    setBounds(props);
    datePicker.open = props;
  });
  return null;
}
