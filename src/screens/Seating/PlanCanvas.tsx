import {formatCount} from '@foyer/domain/model';
import {getPlanItems, type FloorPlan, type Point} from '@foyer/domain/seating';
import {PlanViewport} from './canvas/PlanViewport';
import type {GetSeatAppearances} from './canvas/seatAppearance';
import type {CameraControls} from './canvas/useCamera';
import {ItemDragPreview} from './drag/ItemDragPreview';
import {SeatHighlights} from './drag/SeatHighlights';
import {useCanvasGesture} from './drag/useCanvasGesture';
import type {
  DragController,
  DraggedItem,
  DragSubject,
} from './drag/useDragController';
import {useEdgePan} from './drag/useEdgePan';
import {buildTableFields} from './editing/newItems';
import {formatTableDetail} from './labels';

type Props = {
  plan: FloorPlan;
  getSeatAppearances: GetSeatAppearances;
  cameraControls: CameraControls;
  controller: DragController;
  activeSubject: DragSubject | null;
  isEditable: boolean;
  onTap: (planPoint: Point, scale: number) => void;
};

function getPreviewedItem(plan: FloorPlan, {itemId, newShape}: DraggedItem) {
  if (!newShape) {
    return getPlanItems(plan).find(item => item.id === itemId);
  }
  const fields = buildTableFields(plan, newShape);
  return {
    ...fields,
    id: itemId,
    eventId: '',
    seats: Array.from({length: fields.seatCount}, () => null),
  };
}

/** The host's plan, with the feedback of a drag in views above the drawing. */
export function PlanCanvas({
  plan,
  getSeatAppearances,
  cameraControls,
  controller,
  activeSubject,
  isEditable,
  onTap,
}: Props) {
  const gesture = useCanvasGesture(cameraControls, controller, {
    isEditable,
    onTap,
  });
  useEdgePan(cameraControls, controller, activeSubject !== null);
  const previewedItem =
    activeSubject &&
    'itemId' in activeSubject &&
    getPreviewedItem(plan, activeSubject);
  return (
    <PlanViewport
      plan={plan}
      getSeatAppearances={getSeatAppearances}
      getTableDetail={formatTableDetail}
      cameraControls={cameraControls}
      gesture={gesture}
      label={`Floor plan with ${formatCount(plan.tables.length, 'table')}. “More seating actions” lists them.`}>
      {activeSubject && 'guestId' in activeSubject && (
        <SeatHighlights
          partySize={activeSubject.partySize}
          seatTarget={controller.seatTarget}
          camera={cameraControls.camera}
        />
      )}
      {previewedItem && (
        <ItemDragPreview
          item={previewedItem}
          getSeatAppearances={getSeatAppearances}
          itemPosition={controller.itemPosition}
          isColliding={controller.isColliding}
        />
      )}
    </PlanViewport>
  );
}
