import {getEventStatus} from '@foyer/domain/events';
import type {Event} from '@foyer/domain/model';
import {DAY_MS} from '@foyer/domain/time';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import Sheet from 'lucide-react-native/icons/sheet';
import {Button, useToast} from '../../../components';
import {useOperation} from '../../../hooks/useOperation';
import {useAppNavigation} from '../../../navigation/routes';
import {useRegistrationLink} from './useRegistrationLink';

/** The action that the event's stage calls for: publish, share, scan or export. */
export function MainActionButton({event, now}: {event: Event; now: number}) {
  const navigation = useAppNavigation();
  const toast = useToast();
  const {shareLink} = useRegistrationLink(event);
  const {run: publishEvent, isPending} = useOperation('publishEvent');
  const status = getEventStatus(event, now);
  const eventParams = {eventId: event.id};

  if (status === 'draft') {
    return (
      <Button
        label="Publish event"
        icon={Send}
        isLoading={isPending}
        onPress={() =>
          publishEvent(eventParams).then(
            () => toast.showSuccess('Published. Your link is ready to share.'),
            toast.showError,
          )
        }
      />
    );
  }
  if (status === 'ended') {
    return (
      <Button
        label="Export guest list"
        icon={Sheet}
        onPress={() => navigation.navigate('Export', eventParams)}
      />
    );
  }
  if (
    status === 'published' &&
    event.registrationOpen &&
    event.startAt - now > DAY_MS
  ) {
    return (
      <Button
        label="Share registration link"
        icon={Share}
        onPress={shareLink}
      />
    );
  }
  return (
    <Button
      label="Scan tickets"
      icon={ScanLine}
      onPress={() => navigation.navigate('Scanner', eventParams)}
    />
  );
}
