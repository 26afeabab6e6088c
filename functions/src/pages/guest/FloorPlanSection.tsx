/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {
  formatSeatLocation,
  type SeatingTable,
  type SeatLocation,
} from '@foyer/domain/model';
import {
  buildOutlinePath,
  getFootprint,
  getPlanBounds,
  getSeatPositions,
  getTableTop,
  SEAT_RADIUS,
  type FloorPlan,
  type Footprint,
} from '@foyer/domain/seating';

const PLAN_MARGIN = 24;
const MAX_LABEL_FONT_SIZE = 18;
/** An average glyph's width, as a fraction of the font size. */
const GLYPH_WIDTH_RATIO = 0.62;

function Label({footprint, text}: {footprint: Footprint; text: string}) {
  const fontSize = Math.min(
    MAX_LABEL_FONT_SIZE,
    footprint.width / (GLYPH_WIDTH_RATIO * text.length),
  );
  return (
    <text
      x={Math.round(footprint.x)}
      y={Math.round(footprint.y)}
      font-size={Math.floor(fontSize)}>
      {text}
    </text>
  );
}

/** Each seat is a zero-length stroke with a round cap, which keeps a plan of thousands small. */
function buildSeatsPath(tables: readonly SeatingTable[]): string {
  return tables
    .flatMap(getSeatPositions)
    .map(({x, y}) => `M${Math.round(x)} ${Math.round(y)}h0`)
    .join('');
}

/** Draws no occupancy but the guest's own. */
export function FloorPlanSection({
  plan,
  seat,
}: {
  plan: FloorPlan;
  seat: SeatLocation;
}) {
  const {x, y, width, height} = getPlanBounds(plan, PLAN_MARGIN);
  const ownTable = plan.tables.find(({id}) => id === seat.tableId);
  const ownSeats = (ownTable ? getSeatPositions(ownTable) : [])
    .map((position, seatIndex) => ({...position, seatIndex}))
    .filter(({seatIndex}) => seat.seatIndexes.includes(seatIndex));

  return (
    <section class="stack" id="seat">
      <div class="row heading-row">
        <h2>Find your seat</h2>
        <span class="chip brand-tone">{formatSeatLocation(seat)}</span>
      </div>
      <svg
        class="plan"
        viewBox={[x, y, width, height].map(Math.round).join(' ')}
        role="img"
        aria-label={`Floor plan, with ${formatSeatLocation(seat)} marked`}>
        {plan.landmarks.map(landmark => (
          <>
            <path
              class="landmark"
              d={buildOutlinePath(getFootprint(landmark))}
            />
            <Label footprint={getFootprint(landmark)} text={landmark.label} />
          </>
        ))}
        <path
          class="seats"
          d={buildSeatsPath(plan.tables)}
          stroke-width={2 * SEAT_RADIUS}
        />
        {plan.tables.map(table => (
          <>
            <path
              class={table === ownTable ? 'own-table' : 'table'}
              d={buildOutlinePath(getTableTop(table))}
            />
            <Label footprint={getTableTop(table)} text={table.label} />
          </>
        ))}
        {ownSeats.map(ownSeat => (
          <g
            class="own-seat"
            transform={`translate(${Math.round(ownSeat.x)} ${Math.round(ownSeat.y)})`}>
            <circle r={SEAT_RADIUS + 3} />
            <text font-size={MAX_LABEL_FONT_SIZE}>{ownSeat.seatIndex + 1}</text>
          </g>
        ))}
      </svg>
    </section>
  );
}
