import {getCompatibleTimeZone} from '@foyer/domain/time';
import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import type {DateTimePickerProps} from '../views';

/**
 * Android's system dialog. The library's component would reopen it, and reset
 * the selection, whenever a callback's identity changed.
 */
export function DateTimePicker(props: DateTimePickerProps) {
  const {mode, value, timeZone, onConfirm, onCancel} = props;
  const confirmValue = useEffectEvent(onConfirm);
  const cancelDialog = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: new Date(value),
      timeZoneName: getCompatibleTimeZone(timeZone),
      is24Hour: true,
      onValueChange: (_event, date) => confirmValue(date.getTime()),
      onDismiss: () => cancelDialog(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, value, timeZone]);

  return null;
}
