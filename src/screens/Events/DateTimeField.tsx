import {formatDate, formatTime} from '@foyer/domain/time';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import {useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {
  Field,
  Row,
  SelectBox,
  useIsCompact,
  useIsLargeText,
} from '../../components';
import {useDevice} from '../../services';

type Props = {
  label: string;
  value: number;
  timeZone: string;
  error?: string;
  onChange: (value: number) => void;
};

export function DateTimeField({
  label,
  value,
  timeZone,
  error,
  onChange,
}: Props) {
  const {DateTimePicker} = useDevice().views;
  const datePattern = useIsCompact() ? 'd MMM yyyy' : 'EEE d MMM yyyy';
  const isLargeText = useIsLargeText();
  const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null);

  function openPicker(mode: 'date' | 'time') {
    Keyboard.dismiss();
    setPickerMode(mode);
  }

  return (
    <Field label={label} error={error}>
      <Row gap="sm" align="stretch" canWrap>
        <SelectBox
          label={`${label} date`}
          value={formatDate(value, timeZone, datePattern)}
          icon={Calendar}
          isInvalid={!!error}
          onPress={() => openPicker('date')}
          style={styles.fill}
        />
        <SelectBox
          label={`${label} time`}
          value={formatTime(value, timeZone)}
          icon={Clock}
          isInvalid={!!error}
          onPress={() => openPicker('time')}
          style={isLargeText && styles.fill}
        />
      </Row>
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          title={`${label} ${pickerMode}`}
          value={value}
          timeZone={timeZone}
          onCancel={() => setPickerMode(null)}
          onConfirm={time => {
            setPickerMode(null);
            onChange(time);
          }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({fill: {flexGrow: 1}});
