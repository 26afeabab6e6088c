import {
  MAX_TITLE_LENGTH,
  OCCASION_LABELS,
  OCCASION_TYPES,
} from '@foyer/domain/model';
import {Controller} from 'react-hook-form';
import {
  Field,
  FilterChip,
  FormTextField,
  Row,
  Section,
  SwitchRow,
  TextField,
  createThemedStyles,
} from '../../../components';
import {ScheduleFields} from './ScheduleFields';
import type {EventForm} from './useEventForm';

const CAPACITY_MAX_DIGITS = 6;

function parseCapacity(text: string): number | null {
  const digits = text.replace(/\D/g, '');
  return digits === '' ? null : Number(digits);
}

export function EventFields({form}: {form: EventForm}) {
  const styles = useStyles();
  const {control} = form;
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Name your event"
        autoCapitalize="words"
        maxLength={MAX_TITLE_LENGTH}
      />
      <Controller
        control={control}
        name="occasionType"
        render={({field}) => (
          <Field label="Occasion">
            <Row
              role="radiogroup"
              aria-label="Occasion"
              canWrap
              style={styles.occasions}>
              {OCCASION_TYPES.map(type => (
                <FilterChip
                  key={type}
                  role="radio"
                  label={type === 'other' ? 'Other' : OCCASION_LABELS[type]}
                  isSelected={type === field.value}
                  onPress={() => field.onChange(type)}
                />
              ))}
            </Row>
          </Field>
        )}
      />
      <ScheduleFields form={form} />
      <Section title="Where">
        <FormTextField
          control={control}
          name="venueName"
          label="Venue (optional)"
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="venueAddress"
          label="Address (optional)"
          hint="Guests can open it in maps."
          autoComplete="street-address"
        />
      </Section>
      <Section title="About">
        <FormTextField
          control={control}
          name="hostedBy"
          label="Hosted by (optional)"
          hint="Guests see this name on the event’s page and emails."
          kind="name"
        />
        <FormTextField
          control={control}
          name="description"
          label="Description (optional)"
          placeholder="Programme, dress code, how to get there…"
          multiline
        />
      </Section>
      <Section title="Registration">
        <Controller
          control={control}
          name="capacity"
          render={({field, fieldState}) => (
            <TextField
              ref={field.ref}
              label="Capacity (optional)"
              kind="number"
              placeholder="No limit"
              hint="The most people you can fit, companions included."
              maxLength={CAPACITY_MAX_DIGITS}
              value={String(field.value ?? '')}
              error={fieldState.error?.message}
              onChangeText={text => field.onChange(parseCapacity(text))}
            />
          )}
        />
        <Controller
          control={control}
          name="registrationOpen"
          render={({field}) => (
            <SwitchRow
              label="Registration open"
              description="Anyone with the link can register"
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
    </>
  );
}

const useStyles = createThemedStyles(({spacing}) => ({
  occasions: {columnGap: spacing.sm, rowGap: 0},
}));
