import type {Event} from '@foyer/domain/model';
import {
  findGuestTable,
  getFootprint,
  getFootprintBounds,
  getPlanBounds,
  type Point,
  type SeatAssignment,
} from '@foyer/domain/seating';
import {useMemo, useState} from 'react';
import useLatestCallback from 'use-latest-callback';
import {useIsEventReadOnly} from '../../hooks/useEvent';
import type {Roster} from '../../hooks/useRoster';
import {useCamera} from './canvas/useCamera';
import {
  buildScene,
  findItemAt,
  findOccupantAt,
  findSeatTarget,
} from './drag/dropTargets';
import {MIN_DIRECT_TOUCH_SCALE} from './drag/useCanvasGesture';
import {useDragController} from './drag/useDragController';
import {useEditQueue} from './editing/useEditQueue';
import {PLAN_MARGIN, useLayoutActions} from './editing/useLayoutActions';
import {useProposal} from './editing/useProposal';
import {useSeatActions} from './editing/useSeatActions';
import {TOOLBAR_HEIGHT} from './Toolbar';
import {useSeatAppearances} from './useSeatAppearances';
import {useSeatingData} from './useSeatingData';

/** Shows a found guest's table with some of its surroundings. */
const FOCUS_MARGIN = 90;

export type OpenSheet =
  | {type: 'menu' | 'addTables' | 'addLandmark' | 'tableList' | 'print'}
  | {type: 'item'; itemId: string};
export type Designer = ReturnType<typeof useDesigner>;

/** The designer's state, and what each gesture does to it. */
export function useDesigner(
  {id: eventId, ticketsHeld}: Event,
  roster: Roster,
  initialGuestId: string | null,
) {
  const isReadOnly = useIsEventReadOnly(eventId);
  const editQueue = useEditQueue(eventId, roster);
  const {plan} = editQueue;
  const seating = useSeatingData(eventId, roster, plan);
  const proposalControls = useProposal(seating, ticketsHeld);
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const [selectedGuestId, setSelectedGuestId] = useState(initialGuestId);
  const selectedGuest =
    seating.seatableGuests.find(guest => guest.id === selectedGuestId) ?? null;
  const isEditable = !isReadOnly && proposalControls.proposal === null;

  function getGuestBounds(guestId: string | null) {
    const table = guestId && findGuestTable(plan.tables, guestId);
    return table
      ? getFootprintBounds([getFootprint(table)], FOCUS_MARGIN)
      : null;
  }
  const cameraControls = useCamera(
    () => getGuestBounds(selectedGuestId) ?? getPlanBounds(plan, PLAN_MARGIN),
    TOOLBAR_HEIGHT,
  );
  const layoutActions = useLayoutActions(editQueue, cameraControls);
  const seatActions = useSeatActions(seating, editQueue);
  const getSeatAppearances = useSeatAppearances(
    seating,
    proposalControls.proposedGuestIds,
    selectedGuestId,
  );

  async function seatGuest(
    guestId: string,
    target: Omit<SeatAssignment, 'guestId'>,
  ): Promise<void> {
    if (await seatActions.seatGuest(guestId, target)) {
      setSelectedGuestId(null);
    }
  }

  async function unseatGuests(guestIds: string[]): Promise<void> {
    if (await seatActions.unseatGuests(guestIds)) {
      setSelectedGuestId(null);
    }
  }

  const scene = useMemo(() => buildScene(plan), [plan]);
  const drag = useDragController(scene, cameraControls, {
    onDropOnSeat: seatGuest,
    onDropOnDrawer: guestId => unseatGuests([guestId]),
    onDropItem({itemId, newShape, footprint}, {x, y}) {
      if (newShape) {
        layoutActions.addTableAt(newShape, {x, y});
      } else if (x !== footprint.x || y !== footprint.y) {
        layoutActions.updateItem(itemId, {x, y});
      }
    },
  });

  const selectGuest = useLatestCallback((guestId: string) => {
    const bounds = getGuestBounds(guestId);
    setSelectedGuestId(guestId);
    if (bounds) {
      cameraControls.showBounds(bounds);
    }
  });

  function fitPlan(): void {
    cameraControls.showBounds(getPlanBounds(plan, PLAN_MARGIN));
  }

  function requestProposal(): void {
    setSelectedGuestId(null);
    fitPlan();
    proposalControls.requestProposal();
  }

  function handlePlanTap(point: Point, scale: number): void {
    if (selectedGuest && isEditable) {
      const {id: guestId, partySize} = selectedGuest;
      const target = findSeatTarget(
        scene,
        {guestId, partySize, isSeated: seating.seatsByGuestId.has(guestId)},
        point,
        scale,
      );
      if (target) {
        seatGuest(guestId, target);
      } else {
        setSelectedGuestId(null);
      }
      return;
    }
    const item = findItemAt(scene, point, scale);
    const occupantId =
      item && isEditable && scale >= MIN_DIRECT_TOUCH_SCALE
        ? findOccupantAt(item, point)
        : null;
    setSelectedGuestId(occupantId);
    if (item && !occupantId) {
      setOpenSheet({type: 'item', itemId: item.id});
    }
  }

  return {
    ...drag,
    seating,
    editQueue,
    proposalControls,
    cameraControls,
    layoutActions,
    isReadOnly,
    isEditable,
    displayedPlan: proposalControls.previewPlan ?? plan,
    getSeatAppearances,
    openSheet,
    setOpenSheet,
    selectedGuest,
    selectGuest,
    clearSelection: () => setSelectedGuestId(null),
    seatGuest,
    unseatGuests,
    handlePlanTap,
    fitPlan,
    requestProposal,
  };
}
