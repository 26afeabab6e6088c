import {buildCalendarFile} from '@foyer/domain/calendar';
import type {PublicEvent} from '@foyer/domain/guestView';
import {useToast} from '../../components';
import {useBackend, useDevice} from '../../services';

/** The returned function builds the calendar file on the device, so it works offline. */
export function useAddToCalendar(event: PublicEvent) {
  const {publicBaseUrl} = useBackend();
  const {sharing} = useDevice();
  const toast = useToast();
  return function addToCalendar() {
    const {fileName, mimeType, content} = buildCalendarFile(
      event,
      publicBaseUrl,
    );
    sharing
      .shareFile({name: fileName, mimeType, content: {text: content}})
      .catch(toast.showError);
  };
}
