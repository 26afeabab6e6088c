import {LIGHT_COLOURS} from '@foyer/domain/brand';
import {formatSeatLocation} from '@foyer/domain/model';
import type {Bounds} from '@foyer/domain/seating';
import {listOccupants, type PrintData} from './printData';
import type {PrintDocument} from './PrintDocument';

const SHEET_MARGIN = 28;
const COLUMN_COUNT = 2;
const ROW_COUNT = 3;
const CARD_PADDING = 18;
const CAPTION_HEIGHT = 14;
const ACCENT_WIDTH = 24;

type Card = {name: string; caption: string};

function drawFace(
  document: PrintDocument,
  {name, caption}: Card,
  face: Bounds,
): void {
  const box = {x: face.x + CARD_PADDING, width: face.width - 2 * CARD_PADDING};
  const captionY = face.y + face.height - CARD_PADDING - CAPTION_HEIGHT;
  document.drawFittedText(
    name,
    {
      ...box,
      y: face.y + CARD_PADDING,
      height: face.height - 3 * CARD_PADDING - CAPTION_HEIGHT,
    },
    {size: 24, font: 'semibold'},
  );
  document.pdf
    .rect(
      face.x + (face.width - ACCENT_WIDTH) / 2,
      captionY - 9,
      ACCENT_WIDTH,
      1.5,
    )
    .fill(LIGHT_COLOURS.brand);
  document.drawFittedText(
    caption,
    {...box, y: captionY, height: CAPTION_HEIGHT},
    {size: 9, colour: LIGHT_COLOURS.textSecondary},
  );
}

/** A tent card: cut along the solid line and fold along the dashed one, and both sides read upright. */
function drawCard(
  document: PrintDocument,
  card: Card,
  {x, y, width, height}: Bounds,
): void {
  const {pdf} = document;
  const foldY = y + height / 2;
  const face = {x, y: foldY, width, height: height / 2};
  pdf.lineWidth(0.5).rect(x, y, width, height).stroke(LIGHT_COLOURS.canvasLine);
  pdf
    .moveTo(x, foldY)
    .lineTo(x + width, foldY)
    .dash(2, {space: 4})
    .stroke()
    .undash();
  drawFace(document, card, face);
  pdf.save().rotate(180, {origin: [x + width / 2, foldY]});
  drawFace(document, card, face);
  pdf.restore();
}

/** In table and seat order, so that the cut stack can be laid out as it is. */
export function drawPlaceCards(document: PrintDocument, data: PrintData): void {
  const cards = data.tables.flatMap(table => {
    const tableLabel = document.transliterator.toPrintableText(table.label);
    return listOccupants(data, table).flatMap((occupant, seatIndex) =>
      occupant
        ? [
            {
              name: document.getOccupantName(occupant),
              caption: formatSeatLocation({
                tableId: table.id,
                tableLabel,
                seatIndexes: [seatIndex],
              }),
            },
          ]
        : [],
    );
  });
  cards.forEach((card, cardIndex) => {
    const indexOnPage = cardIndex % (COLUMN_COUNT * ROW_COUNT);
    if (indexOnPage === 0) {
      document.addBlankPage();
    }
    const width = (document.pdf.page.width - 2 * SHEET_MARGIN) / COLUMN_COUNT;
    const height = (document.pdf.page.height - 2 * SHEET_MARGIN) / ROW_COUNT;
    drawCard(document, card, {
      x: SHEET_MARGIN + (indexOnPage % COLUMN_COUNT) * width,
      y: SHEET_MARGIN + Math.floor(indexOnPage / COLUMN_COUNT) * height,
      width,
      height,
    });
  });
}
