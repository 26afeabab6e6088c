import type {Landmark, SeatingTable} from '@foyer/domain/model';
import {getPlanBounds, type Size} from '@foyer/domain/seating';
import {PlanSvg} from './PlanSvg';
import type {GetSeatAppearances} from './seatAppearance';

const STROKE_MARGIN = 2;

type Props = {
  item: SeatingTable | Landmark;
  getSeatAppearances: GetSeatAppearances;
  maxSize?: Size;
};

/** One table or landmark, at its size on the plan or scaled down to `maxSize`. */
export function ItemPreview({item, getSeatAppearances, maxSize}: Props) {
  const plan =
    'seats' in item
      ? {tables: [item], landmarks: []}
      : {tables: [], landmarks: [item]};
  const bounds = getPlanBounds(plan, STROKE_MARGIN);
  const scale = maxSize
    ? Math.min(1, maxSize.width / bounds.width, maxSize.height / bounds.height)
    : 1;
  return (
    <PlanSvg
      plan={plan}
      getSeatAppearances={getSeatAppearances}
      renderWindow={{...bounds, scale}}
    />
  );
}
