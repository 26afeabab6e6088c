import {getActiveScans} from '@foyer/domain/checkIn';
import {
  formatPartyName,
  formatSeatLocation,
  type Guest,
} from '@foyer/domain/model';
import {formatTime} from '@foyer/domain/time';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {Row, Stack, Text} from '../../../components';
import {getWalkInRefusalMessage} from '../conflicts/walkInRefusals';
import {getGuestSeat, joinDetails, type DoorData} from '../doorData';
import {AcceptedCard} from './AcceptedCard';
import {ArrivedStepper} from './ArrivedStepper';
import {MessageCard} from './MessageCard';
import type {ScanCardActions, ScanCardState} from './useScanCard';

const NOT_VALID = 'Not valid for this event';

type Props = {data: DoorData; card: ScanCardState; actions: ScanCardActions};
type GuestCardState = Extract<ScanCardState, {guestId: string}>;

function getRefusalText(
  card: Exclude<ScanCardState, GuestCardState | {type: 'lookingUp'}>,
) {
  switch (card.type) {
    case 'revoked':
      return {
        title: 'Ticket revoked',
        detail: `This was ${card.guestName}’s ticket.`,
      };
    case 'otherEvent':
      return {title: NOT_VALID, detail: 'This ticket is for another event.'};
    case 'notTicket':
      return {title: NOT_VALID, detail: 'This code isn’t a Foyer ticket.'};
    case 'eventEnded':
      return {
        title: 'This event has ended',
        detail: 'Nobody else can be checked in.',
      };
    case 'unknown':
      return {
        title: NOT_VALID,
        detail: card.isConfirmed
          ? 'No guest has this ticket.'
          : 'It isn’t on this phone’s list. If it’s a new ticket, find the guest by name.',
      };
  }
}

function getMissingGuestText({roster}: DoorData, guestId: string) {
  const refusal = roster.checkInConflicts.find(
    conflict =>
      conflict.guestId === guestId && conflict.type === 'refusedWalkIn',
  );
  return refusal
    ? {
        title: `${refusal.guestName} wasn’t added`,
        detail:
          getWalkInRefusalMessage(refusal) ?? 'Open the review to try again.',
      }
    : {
        title: 'Not on the guest list',
        detail: 'This guest was removed, or couldn’t be added.',
      };
}

function LatecomerRow({
  guest,
  actions,
}: {
  guest: Guest;
  actions: ScanCardActions;
}) {
  const missingCount = guest.partySize - guest.arrivedCount;
  return (
    <Row>
      <Stack isFlexible>
        <Text variant="bodyStrong" colour="onDark">
          {missingCount > 0
            ? `${missingCount} still to come`
            : 'The whole party is in'}
        </Text>
      </Stack>
      <ArrivedStepper guest={guest} onChange={actions.setArrivedCount} />
    </Row>
  );
}

function GuestCard({data, card, actions}: Props & {card: GuestCardState}) {
  const guest = data.roster.guestsById.get(card.guestId);
  if (!guest) {
    return (
      <MessageCard
        colour="refused"
        icon={CircleX}
        {...getMissingGuestText(data, card.guestId)}
      />
    );
  }
  if (guest.checkedInAt === null) {
    return (
      <MessageCard
        colour="surfaceRaised"
        icon={Undo2}
        title="Check-in undone"
        detail={`${guest.name} is not checked in.`}
      />
    );
  }
  if (
    card.type === 'accepted' &&
    getActiveScans(guest.scans).some(scan => card.scanIds.includes(scan.id))
  ) {
    return (
      <AcceptedCard
        data={data}
        guest={guest}
        isSaved={card.isSaved}
        onUndo={() => actions.undoScans(guest, card.scanIds)}
        onArrivedCountChange={actions.setArrivedCount}
      />
    );
  }
  const seat = getGuestSeat(data, guest);
  return (
    <MessageCard
      colour="refused"
      icon={CircleX}
      title={`Already checked in at ${formatTime(guest.checkedInAt, data.event.timeZone)}`}
      detail={joinDetails(
        formatPartyName(guest),
        seat && formatSeatLocation(seat),
      )}>
      {card.type === 'alreadyCheckedIn' && card.isPartyIncomplete && (
        <LatecomerRow guest={guest} actions={actions} />
      )}
    </MessageCard>
  );
}

export function ScanCard({data, card, actions}: Props) {
  if ('guestId' in card) {
    return <GuestCard data={data} card={card} actions={actions} />;
  }
  if (card.type === 'lookingUp') {
    return (
      <MessageCard
        colour="surfaceRaised"
        icon={Search}
        title="Checking this ticket…"
        detail="It may have been issued just now."
      />
    );
  }
  return (
    <MessageCard colour="refused" icon={CircleX} {...getRefusalText(card)} />
  );
}
