import {canReceiveNotifications} from '@foyer/domain/admission';
import {REPLY_LABELS, SOURCE_LABELS} from '@foyer/domain/export';
import {formatPartyName, paths, type Guest} from '@foyer/domain/model';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import {Button, IconButton, Row, Sheet, Stack} from '../../../components';
import {getResourceData} from '../../../hooks/resource';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useDocument} from '../../../hooks/useSubscription';
import {useAppNavigation} from '../../../navigation/routes';
import {useBulkActions} from '../useBulkActions';
import type {GuestData} from '../useGuestData';
import {usePhoneDialer} from '../usePhoneDialer';
import {FactList} from './FactList';
import {listDetailFacts, listStatusFacts} from './guestFacts';
import {ReplyControl} from './ReplyControl';
import {TicketActions} from './TicketActions';

type Props = GuestData & {
  guest: Guest;
  isReadOnly: boolean;
  onClose: () => void;
};

export function GuestSheet({event, roster, guest, isReadOnly, onClose}: Props) {
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const dialPhone = usePhoneDialer();
  const {deleteGuests, pendingAction} = useBulkActions(event, onClose);
  const note =
    getResourceData(useDocument(paths.guestNote(event.id, guest.id)))?.note ??
    null;
  const seat =
    event.seatingMode === 'assigned'
      ? roster.seatsByGuestId.get(guest.id)
      : undefined;
  const category = roster.categories.find(({id}) => id === guest.categoryId);
  const guestParams = {eventId: event.id, guestId: guest.id};
  const {phone} = guest;

  const footer = !isReadOnly && (
    <Row gap="sm">
      {phone !== null && (
        <IconButton
          icon={Phone}
          label={`Call ${guest.name}`}
          onPress={() => dialPhone(phone)}
        />
      )}
      {canReceiveNotifications(guest) && (
        <IconButton
          icon={MessageCircle}
          label={`Message ${guest.name}`}
          onPress={() =>
            navigation.navigate('Thread', {...guestParams, role: 'host'})
          }
        />
      )}
      <Stack isFlexible>
        <Button
          label="Edit guest"
          icon={Pencil}
          onPress={() => navigation.navigate('GuestEditor', guestParams)}
        />
      </Stack>
    </Row>
  );

  return (
    <Sheet
      isVisible
      title={formatPartyName(guest)}
      subtitle={[
        category?.name,
        SOURCE_LABELS[guest.source],
        isReadOnly && REPLY_LABELS[guest.replyStatus],
      ]
        .filter(Boolean)
        .join(' · ')}
      footer={footer}
      onClose={onClose}>
      <FactList facts={listStatusFacts(guest, event, seat, now)} />
      {!isReadOnly && (
        <>
          <TicketActions
            event={event}
            guest={guest}
            isSeated={seat !== undefined}
            onAssignSeat={() => navigation.navigate('Seating', guestParams)}
          />
          <ReplyControl
            event={event}
            guest={guest}
            isSeated={seat !== undefined}
          />
        </>
      )}
      <FactList facts={listDetailFacts(guest, event, note)} />
      {!isReadOnly && (
        <Button
          label="Delete guest"
          variant="dangerText"
          isLoading={pendingAction === 'delete'}
          onPress={() => deleteGuests([guest])}
        />
      )}
    </Sheet>
  );
}
