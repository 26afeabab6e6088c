import type {
  Landmark,
  LandmarkType,
  SeatingTable,
  TableShape,
} from '@foyer/domain/model';
import {
  arrangeTables,
  buildTableLabels,
  convertToFootprint,
  findFreePosition,
  getFootprint,
  getFootprintBounds,
  getPlanBounds,
  invertLayoutChanges,
  type FloorPlan,
  type LandmarkFields,
  type LayoutChange,
  type Point,
  type SeatingEdit,
  type TableFields,
} from '@foyer/domain/seating';
import {useState} from 'react';
import {createRequestId} from '../../../api/requests';
import {useToast} from '../../../components';
import {useAppSelector} from '../../../store/hooks';
import type {CameraControls} from '../canvas/useCamera';
import {buildTableFields, LANDMARK_PRESETS} from './newItems';
import type {EditQueue} from './useEditQueue';

export const PLAN_MARGIN = 20;

export type LayoutActions = ReturnType<typeof useLayoutActions>;

type HistoryEntry = {edit: SeatingEdit; inverse: SeatingEdit};

function buildLayoutEdit(changes: LayoutChange[]): SeatingEdit {
  return {name: 'changeLayout', input: {changes}};
}

export function useLayoutActions(
  {plan, submitEdits}: EditQueue,
  {getVisibleBounds, showBounds}: CameraControls,
) {
  const toast = useToast();
  const rolledBackEdits = useAppSelector(
    state => state.seatingSync.rolledBackEdits,
  );
  const [history, setHistory] = useState<HistoryEntry[]>([]);
  const undoStack = history.filter(({edit}) => !rolledBackEdits.includes(edit));

  /** Returns the resulting plan, or null after showing the refusal. */
  function submitEdit(edit: SeatingEdit): FloorPlan | null {
    try {
      return submitEdits([edit]);
    } catch (error) {
      toast.showError(error);
      return null;
    }
  }

  function changeLayout(changes: LayoutChange[]): FloorPlan | null {
    const edit = buildLayoutEdit(changes);
    const inverse = buildLayoutEdit(invertLayoutChanges(plan, changes));
    const nextPlan = submitEdit(edit);
    if (nextPlan) {
      setHistory(entries => [...entries, {edit, inverse}]);
    }
    return nextPlan;
  }

  /** Adds an item at the free position nearest to `preferredPosition`, and moves the camera if that is out of view. */
  function addItem(
    fields: TableFields | LandmarkFields,
    preferredPosition?: Point,
  ): void {
    const visible = getVisibleBounds();
    const centre = preferredPosition ?? convertToFootprint(visible);
    const position = findFreePosition(
      plan,
      getFootprint({...fields, x: centre.x, y: centre.y}),
    );
    const id = createRequestId();
    changeLayout([
      'shape' in fields
        ? {type: 'addTable', id, fields: {...fields, ...position}}
        : {type: 'addLandmark', id, fields: {...fields, ...position}},
    ]);
    const footprints = [
      convertToFootprint(visible),
      getFootprint({...fields, ...position}),
    ];
    const union = getFootprintBounds(footprints);
    if (union.width > visible.width + 1 || union.height > visible.height + 1) {
      showBounds(getFootprintBounds(footprints, PLAN_MARGIN));
    }
  }

  function addTables(
    shape: TableShape,
    seatCount: number,
    tableCount: number,
  ): void {
    const labels = buildTableLabels(plan, shape, tableCount);
    const template = {...buildTableFields(plan, shape), seatCount};
    const nextPlan = changeLayout(
      arrangeTables(plan, template, tableCount).map((position, index) => ({
        type: 'addTable',
        id: createRequestId(),
        fields: {...template, ...position, label: labels[index]!},
      })),
    );
    showBounds(getPlanBounds(nextPlan ?? plan, PLAN_MARGIN));
  }

  function undoChange(): void {
    const entry = undoStack.at(-1);
    if (entry) {
      submitEdit(entry.inverse);
      setHistory(undoStack.slice(0, -1));
    }
  }

  return {
    canUndo: undoStack.length > 0,
    undoChange,
    addTables,
    addTable: (shape: TableShape) => addItem(buildTableFields(plan, shape)),
    addTableAt: (shape: TableShape, position: Point) =>
      changeLayout([
        {
          type: 'addTable',
          id: createRequestId(),
          fields: {...buildTableFields(plan, shape), ...position},
        },
      ]),
    addLandmark: (type: LandmarkType) =>
      addItem({...LANDMARK_PRESETS[type], type, x: 0, y: 0, rotation: 0}),
    duplicateItem: (item: SeatingTable | Landmark) =>
      addItem(
        'shape' in item
          ? {...item, label: buildTableFields(plan, item.shape).label}
          : item,
        item,
      ),
    /** Returns whether the change was accepted. */
    updateItem: (id: string, fields: Partial<TableFields & LandmarkFields>) =>
      changeLayout([
        {
          type: plan.tables.some(table => table.id === id)
            ? 'updateTable'
            : 'updateLandmark',
          id,
          fields,
        },
      ]) !== null,
    deleteItem: (id: string) =>
      changeLayout([{type: 'deleteItem', id}]) !== null,
  };
}
