import type {SeatingTable} from '@foyer/domain/model';
import {
  areFootprintsOverlapping,
  buildCirclePath,
  buildOutlinePath,
  convertToFootprint,
  getFootprint,
  getSeatPositions,
  getTableTop,
  SEAT_RADIUS,
  type FloorPlan,
} from '@foyer/domain/seating';
import {memo} from 'react';
import {Path} from 'react-native-svg';
import {useTheme} from '../../../theme';
import type {RenderWindow} from './camera';
import {SurfaceLabel, TableText} from './PlanText';
import type {GetSeatAppearances} from './seatAppearance';

// Below these scales the text would be too small to read.
const MIN_LABEL_SCALE = 0.24;
export const MIN_SEAT_TEXT_SCALE = 0.6;

export type PlanContent = {
  plan: FloorPlan;
  getSeatAppearances: GetSeatAppearances;
  getTableDetail?: (table: SeatingTable) => string;
  highlightedTableId?: string;
};

/** All seats of one appearance share a path, so the element count does not grow with the plan. */
function buildSeatPaths({plan, getSeatAppearances}: PlanContent) {
  const paths = new Map<string, {fill: string; stroke: string; d: string}>();
  for (const table of plan.tables) {
    const positions = getSeatPositions(table);
    getSeatAppearances(table).forEach(({fill, stroke}, index) => {
      const path = paths.get(fill + stroke) ?? {fill, stroke, d: ''};
      path.d += buildCirclePath(positions[index]!, SEAT_RADIUS - 0.5);
      paths.set(fill + stroke, path);
    });
  }
  return [...paths];
}

const PlanShapes = memo(function PlanShapesView(content: PlanContent) {
  const {colours} = useTheme();
  const {tables, landmarks} = content.plan;
  const highlightedTable = tables.find(
    ({id}) => id === content.highlightedTableId,
  );
  const outline = {stroke: colours.canvasLine, strokeWidth: 1.5};
  return (
    <>
      <Path
        d={landmarks
          .map(landmark => buildOutlinePath(getFootprint(landmark)))
          .join('')}
        fill={colours.canvasLine}
        fillOpacity={0.55}
        {...outline}
      />
      <Path
        d={tables.map(table => buildOutlinePath(getTableTop(table))).join('')}
        fill={colours.surface}
        {...outline}
      />
      {highlightedTable && (
        <Path
          d={buildOutlinePath(getTableTop(highlightedTable))}
          fill={colours.brandTint}
          stroke={colours.brandText}
          strokeWidth={2}
        />
      )}
      {buildSeatPaths(content).map(([key, path]) => (
        <Path key={key} {...path} strokeWidth={outline.strokeWidth} />
      ))}
    </>
  );
});

/** SVG children in plan coordinates. Text is drawn only inside `renderWindow`. */
export function PlanDrawing({
  plan,
  getSeatAppearances,
  getTableDetail,
  highlightedTableId,
  renderWindow,
}: PlanContent & {renderWindow: RenderWindow}) {
  const windowFootprint = convertToFootprint(renderWindow);
  const isOverview = renderWindow.scale < MIN_SEAT_TEXT_SCALE;
  const labelledTables =
    renderWindow.scale < MIN_LABEL_SCALE
      ? []
      : plan.tables.filter(table =>
          areFootprintsOverlapping(getFootprint(table), windowFootprint),
        );
  return (
    <>
      <PlanShapes
        highlightedTableId={highlightedTableId}
        plan={plan}
        getSeatAppearances={getSeatAppearances}
      />
      {plan.landmarks.map(landmark => (
        <SurfaceLabel
          key={landmark.id}
          surface={getFootprint(landmark)}
          label={landmark.label}
          isOverview={isOverview}
        />
      ))}
      {labelledTables.map(table => (
        <TableText
          key={table.id}
          table={table}
          isOverview={isOverview}
          getSeatAppearances={getSeatAppearances}
          getDetail={getTableDetail}
        />
      ))}
    </>
  );
}
