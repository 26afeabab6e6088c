import {
  buildSeatIndex,
  formatCount,
  formatSeatLocation,
} from '@foyer/domain/model';
import {
  getErrorMessage,
  isRefusal,
  type RefusalError,
} from '@foyer/domain/refusals';
import {
  isRuleBroken,
  type FloorPlan,
  type SeatAssignment,
  type SeatingEdit,
} from '@foyer/domain/seating';
import {AccessibilityInfo} from 'react-native';
import {useConfirm, useToast} from '../../../components';
import {useDevice} from '../../../services';
import {formatBrokenRule} from '../rules/ruleLabels';
import type {SeatingData} from '../useSeatingData';
import type {EditQueue} from './useEditQueue';

export function useSeatActions(
  {plan, guestsById, rules}: SeatingData,
  {submitEdits}: EditQueue,
) {
  const confirm = useConfirm();
  const toast = useToast();
  const {haptics} = useDevice();

  function reportAssignment(
    nextPlan: FloorPlan,
    {guestId, swapGuestId}: SeatAssignment,
  ): void {
    const seatsByGuestId = buildSeatIndex(nextPlan.tables);
    const seat = seatsByGuestId.get(guestId);
    const brokenRules = rules.filter(
      rule =>
        rule.guestIds.some(id => id === guestId || id === swapGuestId) &&
        isRuleBroken(rule, seatsByGuestId),
    );
    haptics.trigger(brokenRules.length > 0 ? 'warning' : 'success');
    if (brokenRules.length > 0) {
      toast.showInfo(
        brokenRules.map(rule => formatBrokenRule(rule, guestsById)).join(' '),
      );
    } else if (seat) {
      AccessibilityInfo.announceForAccessibility(
        `${guestsById.get(guestId)?.name}: ${formatSeatLocation(seat)}`,
      );
    }
  }

  /** Returns the edits that add the missing seats and then seat the party; none if the host declines. */
  async function offerExtraSeats(
    error: RefusalError,
    assignment: SeatAssignment,
  ): Promise<SeatingEdit[]> {
    const missingSeatCount = Number(error.details.missingSeatCount);
    const table = plan.tables.find(({id}) => id === error.details.tableId);
    if (!table || missingSeatCount > Number(error.details.addableSeatCount)) {
      throw error;
    }
    const confirmLabel = `Add ${formatCount(missingSeatCount, 'seat')}`;
    if (
      !(await confirm({
        title: 'Not enough seats',
        message: getErrorMessage(error),
        confirmLabel,
      }))
    ) {
      return [];
    }
    const isTargetTaken =
      assignment.swapGuestId === null &&
      table.seats[assignment.seatIndex] !== null;
    return [
      {
        name: 'changeLayout',
        input: {
          changes: [
            {
              type: 'updateTable',
              id: table.id,
              fields: {seatCount: table.seatCount + missingSeatCount},
            },
          ],
        },
      },
      {
        name: 'assignSeat',
        input: isTargetTaken
          ? {...assignment, seatIndex: table.seatCount}
          : assignment,
      },
    ];
  }

  async function submitAssignment(
    assignment: SeatAssignment,
  ): Promise<FloorPlan | null> {
    try {
      return submitEdits([{name: 'assignSeat', input: assignment}]);
    } catch (error) {
      if (!isRefusal(error, 'party_does_not_fit')) {
        throw error;
      }
      const edits = await offerExtraSeats(error, assignment);
      return edits.length > 0 ? submitEdits(edits) : null;
    }
  }

  /** Resolves to whether the party was seated. */
  async function seatGuest(
    guestId: string,
    {tableId, seatIndex, swapGuestId}: Omit<SeatAssignment, 'guestId'>,
  ): Promise<boolean> {
    const assignment = {guestId, tableId, seatIndex, swapGuestId};
    try {
      const nextPlan = await submitAssignment(assignment);
      if (nextPlan) {
        reportAssignment(nextPlan, assignment);
      }
      return nextPlan !== null;
    } catch (error) {
      haptics.trigger('error');
      toast.showError(error);
      return false;
    }
  }

  /** Resolves to whether the host confirmed. */
  async function unseatGuests(guestIds: string[]): Promise<boolean> {
    const guests = guestIds.flatMap(guestId => guestsById.get(guestId) ?? []);
    const ticketCount = guests.filter(
      guest => guest.ticketCode !== null,
    ).length;
    const isConfirmed = await confirm({
      title: `Unseat ${guests.length === 1 ? guests[0]?.name : formatCount(guests.length, 'guest')}?`,
      message:
        ticketCount > 0
          ? `Their ${ticketCount === 1 ? 'ticket' : 'tickets'} will stop working. They get a new one when you seat them again.`
          : 'They go back to the list of guests to seat.',
      confirmLabel: 'Unseat',
      isDestructive: true,
    });
    if (isConfirmed) {
      submitEdits([{name: 'unseatGuests', input: {guestIds}}]);
    }
    return isConfirmed;
  }

  return {seatGuest, unseatGuests};
}
