import {getCompatibleTimeZone} from '@foyer/domain/time';
import NativePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {Button, Sheet, Stack, useTheme} from '../../components';
import type {DateTimePickerProps} from '../views';

/** iOS draws its picker inline, so a sheet presents it. */
export function DateTimePicker(props: DateTimePickerProps) {
  const {mode, title, value, timeZone, onConfirm, onCancel} = props;
  const {colours, scheme} = useTheme();
  const [date, setDate] = useState(() => new Date(value));
  return (
    <Sheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={
        <Button label="Done" onPress={() => onConfirm(date.getTime())} />
      }>
      <Stack align="center">
        <NativePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={date}
          timeZoneName={getCompatibleTimeZone(timeZone)}
          accentColor={colours.brandText}
          themeVariant={scheme}
          onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        />
      </Stack>
    </Sheet>
  );
}
