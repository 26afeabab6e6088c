import {
  formatTimeZone,
  getTimeFromZonedFields,
  getZonedFields,
  isValidTimeZone,
} from '@foyer/domain/time';
import {useState} from 'react';
import {useFormState, useWatch} from 'react-hook-form';
import {Section, SelectField, useToast} from '../../../components';
import {DateTimeField} from '../DateTimeField';
import {TimeZoneSheet} from './TimeZoneSheet';
import type {EventForm} from './useEventForm';

const SET_VALUE_OPTIONS = {shouldDirty: true, shouldValidate: true};

export function ScheduleFields({form: {control, setValue}}: {form: EventForm}) {
  const toast = useToast();
  const [startAt, endAt, timeZone] = useWatch({
    control,
    name: ['startAt', 'endAt', 'timeZone'],
  });
  const {errors} = useFormState({control});
  const [isChoosingTimeZone, setIsChoosingTimeZone] = useState(false);

  function setSchedule(nextStartAt: number, nextEndAt: number) {
    setValue('startAt', nextStartAt, SET_VALUE_OPTIONS);
    setValue('endAt', nextEndAt, SET_VALUE_OPTIONS);
  }

  /** Keeps the displayed clock times: 18:00 stays 18:00 in `nextTimeZone`. */
  function changeTimeZone(nextTimeZone: string) {
    // A phone's time zone database can be older than the bundled list.
    if (!isValidTimeZone(nextTimeZone)) {
      toast.showError(
        'This phone doesn’t know that time zone. Choose a city nearby.',
      );
      return;
    }
    const convertTime = (time: number) =>
      getTimeFromZonedFields(getZonedFields(time, timeZone), nextTimeZone);
    setSchedule(convertTime(startAt), convertTime(endAt));
    setValue('timeZone', nextTimeZone, SET_VALUE_OPTIONS);
    setIsChoosingTimeZone(false);
  }

  return (
    <Section title="When">
      <DateTimeField
        label="Start"
        value={startAt}
        timeZone={timeZone}
        error={errors.startAt?.message}
        onChange={time => setSchedule(time, time + endAt - startAt)}
      />
      <DateTimeField
        label="End"
        value={endAt}
        timeZone={timeZone}
        error={errors.endAt?.message}
        onChange={time => setSchedule(startAt, time)}
      />
      <SelectField
        label="Time zone"
        value={formatTimeZone(timeZone)}
        error={errors.timeZone?.message}
        onPress={() => setIsChoosingTimeZone(true)}
      />
      {isChoosingTimeZone && (
        <TimeZoneSheet
          timeZone={timeZone}
          onSelect={changeTimeZone}
          onClose={() => setIsChoosingTimeZone(false)}
        />
      )}
    </Section>
  );
}
