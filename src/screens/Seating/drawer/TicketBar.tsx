import {listUnsentTickets} from '@foyer/domain/admission';
import {formatCount, type Event} from '@foyer/domain/model';
import {Button, Row, Stack, Text} from '../../../components';
import type {Roster} from '../../../hooks/useRoster';
import {useTicketActions} from '../editing/useTicketActions';
import {MAX_DRAWER_FONT_SCALE} from './fontScale';

type Props = {
  event: Event;
  roster: Roster;
  isSaving: boolean;
  /** The guests that the previewed proposal would seat. */
  proposedGuestCount: number;
};

/** Offers to hold tickets before the first seat or a proposal is saved, and to send those that are held or out of date. */
export function TicketBar({
  event,
  roster,
  isSaving,
  proposedGuestCount,
}: Props) {
  const {holdTickets, sendTickets, isPending} = useTicketActions(event.id);
  // Without a hold, a seated guest lacks a ticket only between the table's snapshot and the guest's.
  const unsentCount = listUnsentTickets(
    event,
    roster.guests,
    roster.seatsByGuestId,
  ).filter(guest => event.ticketsHeld || guest.ticketCode !== null).length;

  function getContent() {
    if (event.ticketsHeld) {
      const action = {
        label: `Send tickets (${unsentCount})`,
        onPress: () => sendTickets(unsentCount),
      };
      return {
        message: 'Tickets are on hold',
        action: unsentCount > 0 ? action : null,
      };
    }
    const holdAction = {label: 'Hold tickets', onPress: holdTickets};
    if (proposedGuestCount > 0) {
      return {
        message: `Applying sends ${formatCount(proposedGuestCount, 'ticket')}`,
        action: holdAction,
      };
    }
    if (unsentCount > 0) {
      const action = {
        label: `Send updated tickets (${unsentCount})`,
        onPress: () => sendTickets(unsentCount),
      };
      return {message: `${formatCount(unsentCount, 'guest')} moved`, action};
    }
    // Also shown before the first table, so that the drawer does not grow over a newly fitted plan.
    const isFirstSeatNext =
      roster.seatsByGuestId.size === 0 && roster.guests.length > 0;
    return isFirstSeatNext
      ? {
          message: 'Seating a guest sends their ticket',
          action: holdAction,
        }
      : null;
  }

  const content = getContent();
  return (
    content && (
      <Row gap="sm">
        <Stack isFlexible>
          <Text
            variant="small"
            colour="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_DRAWER_FONT_SCALE}>
            {content.message}
          </Text>
        </Stack>
        {content.action && (
          <Button
            {...content.action}
            variant="text"
            size="small"
            isLoading={isPending}
            isDisabled={isSaving}
          />
        )}
      </Row>
    )
  );
}
