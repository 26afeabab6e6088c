import type {LandmarkType, TableShape} from '@foyer/domain/model';
import {
  buildTableLabels,
  type FloorPlan,
  type LandmarkFields,
  type TableFields,
} from '@foyer/domain/seating';

const DEFAULT_SEAT_COUNTS: Record<TableShape, number> = {
  round: 8,
  long: 8,
  row: 6,
};

export const SHAPE_NAMES: Record<
  TableShape,
  {short: string; singular: string}
> = {
  round: {short: 'Round', singular: 'round table'},
  long: {short: 'Long', singular: 'long table'},
  row: {short: 'Row', singular: 'row'},
};

export const LANDMARK_PRESETS: Record<
  LandmarkType,
  Pick<LandmarkFields, 'label' | 'width' | 'height'>
> = {
  stage: {label: 'Stage', width: 240, height: 80},
  entrance: {label: 'Entrance', width: 120, height: 40},
  danceFloor: {label: 'Dance floor', width: 160, height: 160},
  other: {label: 'Bar', width: 120, height: 60},
};

export function buildTableFields(
  plan: FloorPlan,
  shape: TableShape,
): TableFields {
  const [label = ''] = buildTableLabels(plan, shape, 1);
  return {
    label,
    shape,
    seatCount: DEFAULT_SEAT_COUNTS[shape],
    x: 0,
    y: 0,
    rotation: 0,
    isReserved: false,
  };
}
