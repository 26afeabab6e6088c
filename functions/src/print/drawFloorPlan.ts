import {LIGHT_COLOURS} from '@foyer/domain/brand';
import type {SeatingTable} from '@foyer/domain/model';
import {
  buildOutlinePath,
  getFootprint,
  getPlanBounds,
  getSeatPositions,
  getTableTop,
  SEAT_RADIUS,
  type Bounds,
  type Point,
  type Size,
} from '@foyer/domain/seating';
import {listOccupants, type PrintData} from './printData';
import type {PrintDocument} from './PrintDocument';

const MAX_SCALE = 1.25;
const PLAN_MARGIN = 4;

function getCentredBox(
  {x, y, width, height}: Point & Size,
  fraction: number,
): Bounds {
  return {
    x: x - (width * fraction) / 2,
    y: y - (height * fraction) / 2,
    width: width * fraction,
    height: height * fraction,
  };
}

function drawTable(
  document: PrintDocument,
  data: PrintData,
  table: SeatingTable,
): void {
  const {pdf} = document;
  const top = getTableTop(table);
  pdf
    .path(buildOutlinePath(top))
    .fillAndStroke(LIGHT_COLOURS.canvas, LIGHT_COLOURS.canvasLine);
  document.drawFittedText(table.label, getCentredBox(top, 0.8), {
    size: 14,
    font: 'semibold',
  });

  const occupants = listOccupants(data, table);
  getSeatPositions(table).forEach((position, seatIndex) => {
    const occupant = occupants[seatIndex];
    pdf.circle(position.x, position.y, SEAT_RADIUS);
    if (occupant) {
      pdf.fill(
        data.categoriesById.get(occupant.guest.categoryId)?.colour ??
          LIGHT_COLOURS.textSecondary,
      );
    } else {
      pdf.stroke(LIGHT_COLOURS.inputBorder);
    }
    document.drawFittedText(
      `${seatIndex + 1}`,
      getCentredBox({...position, width: SEAT_RADIUS, height: SEAT_RADIUS}, 2),
      {
        size: 12,
        font: 'semibold',
        colour: occupant ? LIGHT_COLOURS.onDark : LIGHT_COLOURS.textSecondary,
      },
    );
  });
}

export function drawFloorPlan(document: PrintDocument, data: PrintData): void {
  if (data.tables.length === 0) {
    return;
  }
  const {pdf} = document;
  const bounds = getPlanBounds(data, PLAN_MARGIN);
  const area = document.addTitledPage(
    'Floor plan',
    bounds.width > bounds.height * 1.2 ? 'landscape' : 'portrait',
  );
  const scale = Math.min(
    MAX_SCALE,
    area.width / bounds.width,
    area.height / bounds.height,
  );
  pdf
    .save()
    .translate(
      area.x + (area.width - bounds.width * scale) / 2,
      area.y + (area.height - bounds.height * scale) / 2,
    )
    .scale(scale)
    .translate(-bounds.x, -bounds.y);

  for (const landmark of data.landmarks) {
    pdf
      .path(buildOutlinePath(getFootprint(landmark)))
      .dash(6, {space: 4})
      .stroke(LIGHT_COLOURS.inputBorder)
      .undash();
    document.drawFittedText(landmark.label, getCentredBox(landmark, 0.9), {
      size: 14,
      colour: LIGHT_COLOURS.textSecondary,
    });
  }
  data.tables.forEach(table => drawTable(document, data, table));
  pdf.restore();
}
