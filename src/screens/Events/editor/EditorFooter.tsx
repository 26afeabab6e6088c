import {hasScheduleOrVenueChanged} from '@foyer/domain/events';
import {paths, type Event} from '@foyer/domain/model';
import {getErrorMessage} from '@foyer/domain/refusals';
import {useState} from 'react';
import {
  Button,
  ButtonRow,
  Checkbox,
  Notice,
  ProgressBar,
  Stack,
  Text,
} from '../../../components';
import {getResourceData} from '../../../hooks/resource';
import {useDocument} from '../../../hooks/useSubscription';
import {FailureNotice} from '../FailureNotice';
import type {BannerEdit} from './useBannerEdit';
import type {EventForm} from './useEventForm';
import {useSaveEvent} from './useSaveEvent';

type Props = {
  event: Event | null;
  form: EventForm;
  banner: BannerEdit;
  onSaved: (eventId: string) => void;
};

export function EditorFooter({event, form, banner, onSaved}: Props) {
  const {saveEvent, retrySave, isPublishing, failure} = useSaveEvent({
    eventId: event?.id ?? null,
    form,
    banner,
    onSaved,
  });
  const counters = getResourceData(
    useDocument(event && paths.counters(event.id)),
  );
  const [notifyGuests, setNotifyGuests] = useState(true);
  const {isSubmitting, errors} = form.formState;
  const canNotifyGuests =
    event !== null &&
    event.publishedAt !== null &&
    counters?.guestCount !== 0 &&
    hasScheduleOrVenueChanged(event, form.watch());
  const savedEventId = failure?.savedEventId;

  if (savedEventId) {
    return (
      <Notice
        tone="danger"
        title="The event is saved, but its banner isn’t"
        message={getErrorMessage(failure.error)}
        action={{label: 'Try again', onPress: retrySave}}
        secondaryAction={{
          label: 'Skip the banner',
          onPress: () => onSaved(savedEventId),
        }}
      />
    );
  }
  return (
    <>
      {failure && <FailureNotice error={failure.error} />}
      {Object.keys(errors).length > 0 && (
        <Text variant="small" colour="dangerText" align="center">
          Check the highlighted fields.
        </Text>
      )}
      {banner.uploadProgress !== null && (
        <Stack gap="xs">
          <Text variant="small" colour="textSecondary">
            Uploading the banner…
          </Text>
          <ProgressBar label="Banner upload" progress={banner.uploadProgress} />
        </Stack>
      )}
      {canNotifyGuests && (
        <Checkbox
          label="Tell guests"
          description="Sends them the new time and venue"
          value={notifyGuests}
          onChange={setNotifyGuests}
        />
      )}
      {event ? (
        <Button
          label="Save changes"
          isLoading={isSubmitting}
          onPress={() =>
            saveEvent({
              publish: false,
              notifyGuests: canNotifyGuests && notifyGuests,
            })
          }
        />
      ) : (
        <ButtonRow
          buttons={[false, true].map(publish => ({
            label: publish ? 'Publish' : 'Save draft',
            variant: publish ? 'primary' : 'secondary',
            isLoading: isSubmitting && isPublishing === publish,
            isDisabled: isSubmitting,
            onPress: () => saveEvent({publish, notifyGuests: false}),
          }))}
        />
      )}
    </>
  );
}
