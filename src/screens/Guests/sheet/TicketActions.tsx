import {buildGuestPageUrl} from '@foyer/domain/links';
import type {Event, Guest} from '@foyer/domain/model';
import {formatDateTime} from '@foyer/domain/time';
import Armchair from 'lucide-react-native/icons/armchair';
import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share';
import {ButtonRow, useToast} from '../../../components';
import {useOperation} from '../../../hooks/useOperation';
import {useBackend, useDevice} from '../../../services';

const BUTTON_PROPS = {variant: 'tinted', size: 'small'} as const;

type Props = {
  event: Event;
  guest: Guest;
  isSeated: boolean;
  onAssignSeat: () => void;
};

export function TicketActions({event, guest, isSeated, onAssignSeat}: Props) {
  const {publicBaseUrl} = useBackend();
  const {sharing} = useDevice();
  const toast = useToast();
  const {run: resendTicket, isPending} = useOperation('resendTicket');
  const hasTicket = guest.ticketCode !== null;
  const needsSeat =
    event.seatingMode === 'assigned' &&
    !isSeated &&
    guest.replyStatus !== 'notComing';

  function shareLink() {
    const url = buildGuestPageUrl(publicBaseUrl, guest.accessToken);
    const subject = hasTicket ? 'ticket for' : 'invitation to';
    sharing
      .shareText(
        `${guest.name}, here is your ${subject} ${event.title}, ${formatDateTime(event.startAt, event.timeZone)}: ${url}`,
      )
      .catch(toast.showError);
  }

  function sendTicket() {
    resendTicket({eventId: event.id, guestId: guest.id}).then(
      () => toast.showSuccess(`Sending the ticket to ${guest.email}`),
      toast.showError,
    );
  }

  return (
    <ButtonRow
      buttons={[
        needsSeat && {
          ...BUTTON_PROPS,
          label: 'Assign a seat',
          icon: Armchair,
          onPress: onAssignSeat,
        },
        hasTicket &&
          guest.email !== null && {
            ...BUTTON_PROPS,
            label: 'Resend ticket',
            icon: Mail,
            isLoading: isPending,
            onPress: sendTicket,
          },
        {
          ...BUTTON_PROPS,
          label: hasTicket ? 'Share ticket' : 'Share their link',
          icon: Share,
          onPress: shareLink,
        },
      ]}
    />
  );
}
