import type {EventDetails} from '@foyer/domain/events';
import {getErrorMessage, isRefusal} from '@foyer/domain/refusals';
import {useState} from 'react';
import {createRequestId} from '../../../api/requests';
import {useOperationCaller} from '../../../hooks/useOperation';
import type {BannerEdit} from './useBannerEdit';
import type {EventForm} from './useEventForm';

type SaveOptions = {publish: boolean; notifyGuests: boolean};

/** `savedEventId` is set when the details were saved and only the banner failed. */
type SaveFailure = {error: unknown; savedEventId: string | null};

type Options = {
  /** Null for a new event. */
  eventId: string | null;
  form: EventForm;
  banner: BannerEdit;
  onSaved: (eventId: string) => void;
};

/** Saves the details, then the banner. A retry after a failed banner updates the event that was created. */
export function useSaveEvent({eventId, form, banner, onSaved}: Options) {
  const callOperation = useOperationCaller();
  const [requestId] = useState(createRequestId);
  const [storedEventId, setStoredEventId] = useState(eventId);
  const [lastOptions, setLastOptions] = useState<SaveOptions>({
    publish: false,
    notifyGuests: false,
  });
  const [failure, setFailure] = useState<SaveFailure | null>(null);

  async function saveDetails(
    details: EventDetails,
    {publish, notifyGuests}: SaveOptions,
  ): Promise<string> {
    if (storedEventId === null) {
      const created = await callOperation('createEvent', {
        requestId,
        details,
        publish,
      });
      setStoredEventId(created.eventId);
      return created.eventId;
    }
    await callOperation('updateEvent', {
      eventId: storedEventId,
      details,
      notifyGuests,
    });
    if (publish) {
      await callOperation('publishEvent', {eventId: storedEventId});
    }
    return storedEventId;
  }

  function showFailure(saveFailure: SaveFailure) {
    const message = getErrorMessage(saveFailure.error);
    if (isRefusal(saveFailure.error, 'capacity_below_headcount')) {
      form.setError('capacity', {message}, {shouldFocus: true});
    } else {
      setFailure(saveFailure);
    }
  }

  function saveEvent(options: SaveOptions) {
    setLastOptions(options);
    setFailure(null);
    return form.handleSubmit(async details => {
      let savedEventId: string | null = null;
      try {
        savedEventId = await saveDetails(details, options);
        await banner.saveBanner(savedEventId);
        onSaved(savedEventId);
      } catch (error) {
        showFailure({error, savedEventId});
      }
    })();
  }

  return {
    saveEvent,
    retrySave: () => saveEvent(lastOptions),
    isPublishing: lastOptions.publish,
    failure,
  };
}
