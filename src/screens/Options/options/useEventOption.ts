import type {Event} from '@foyer/domain/model';
import {useRef, useState} from 'react';
import {useToast} from '../../../components';
import {useOperationCaller} from '../../../hooks/useOperation';

type OptionName = 'seatingMode' | 'maxPartySize' | 'waitlistEnabled';

/** Shows a new value at once, and reverts it if the save fails. */
export function useEventOption<Name extends OptionName>(
  event: Event,
  name: Name,
): [Event[Name], (value: Event[Name]) => void] {
  const callOperation = useOperationCaller();
  const toast = useToast();
  const [pendingValue, setPendingValue] = useState<Event[Name] | null>(null);
  // Saves run one after another, so that quick taps reach the server in order.
  const lastSave = useRef<Promise<unknown>>(Promise.resolve());

  if (pendingValue === event[name]) {
    setPendingValue(null);
  }

  function saveValue(value: Event[Name]) {
    setPendingValue(value);
    lastSave.current = lastSave.current
      .then(() =>
        callOperation('updateEventOptions', {eventId: event.id, [name]: value}),
      )
      .catch(error => {
        setPendingValue(null);
        toast.showError(error);
      });
  }

  return [pendingValue ?? event[name], saveValue];
}
