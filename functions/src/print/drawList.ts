import {LIGHT_COLOURS} from '@foyer/domain/brand';
import type {PrintDocument, TextStyle} from './PrintDocument';

const ROW_PADDING = 5;
const COLUMN_GAP = 10;
const HEADING_HEIGHT = 24;
const GROUP_GAP = 18;
const CHECKBOX_SIZE = 10;

export const LIST_STYLES = {
  primary: {size: 10.5},
  strong: {size: 10.5, font: 'semibold'},
  secondary: {size: 9.5, colour: LIGHT_COLOURS.textSecondary},
} satisfies Record<string, TextStyle>;

/** Paragraphs, one below the other. */
export type Cell = {text: string; style: TextStyle}[];
export type ListGroup = {heading: string; summary: string; rows: Cell[][]};

type List = {
  title: string;
  /** Each column's share of the width. */
  columnShares: number[];
  groups: ListGroup[];
  hasCheckboxes?: boolean;
  /** Starts a new page rather than splitting a group that would fit on one. */
  keepsGroupsTogether?: boolean;
};

function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Draws the groups over as many pages as they need, repeating a heading after a page break. */
export function drawList(
  document: PrintDocument,
  {title, columnShares, groups, hasCheckboxes, keepsGroupsTogether}: List,
): void {
  const {pdf} = document;
  const area = document.addTitledPage(title);
  const indent = hasCheckboxes ? CHECKBOX_SIZE + COLUMN_GAP : 0;
  const rowWidth = area.width - indent + COLUMN_GAP;
  const columns = columnShares.map((share, index) => ({
    x: area.x + indent + rowWidth * sumValues(columnShares.slice(0, index)),
    width: rowWidth * share - COLUMN_GAP,
  }));
  let y = area.y;

  function reserveHeight(height: number): boolean {
    const isPageFull = y > area.y && y + height > area.y + area.height;
    if (isPageFull) {
      y = document.addTitledPage(title).y;
    }
    return isPageFull;
  }

  function drawRule(colour: string) {
    pdf
      .moveTo(area.x, y)
      .lineTo(area.x + area.width, y)
      .lineWidth(0.6)
      .stroke(colour);
  }

  function drawHeading({heading, summary}: ListGroup) {
    document.drawText(
      heading,
      {...area, y},
      {size: 14, font: 'semibold', colour: LIGHT_COLOURS.brandText},
    );
    document.drawText(
      summary,
      {...area, y: y + 4},
      {...LIST_STYLES.secondary, align: 'right'},
    );
    y += HEADING_HEIGHT;
    drawRule(LIGHT_COLOURS.text);
  }

  function layOutRow(cells: Cell[]) {
    let height = 0;
    const paragraphs = columns.flatMap((column, index) => {
      let cellHeight = 0;
      return (cells[index] ?? [])
        .filter(({text}) => text !== '')
        .map(({text, style}) => {
          const offset = cellHeight;
          cellHeight += document.measureHeight(text, column.width, style);
          height = Math.max(height, cellHeight);
          return {text, style, column, offset};
        });
    });
    return {paragraphs, height: height + 2 * ROW_PADDING};
  }

  for (const group of groups) {
    const rows = group.rows.map(layOutRow);
    const groupHeight =
      HEADING_HEIGHT + sumValues(rows.map(({height}) => height));
    reserveHeight(
      keepsGroupsTogether && groupHeight <= area.height
        ? groupHeight
        : HEADING_HEIGHT + (rows[0]?.height ?? 0),
    );
    drawHeading(group);
    for (const {paragraphs, height} of rows) {
      if (reserveHeight(height)) {
        drawHeading(group);
      }
      if (hasCheckboxes) {
        pdf
          .roundedRect(
            area.x,
            y + ROW_PADDING + 1.5,
            CHECKBOX_SIZE,
            CHECKBOX_SIZE,
            2,
          )
          .stroke(LIGHT_COLOURS.inputBorder);
      }
      for (const {text, style, column, offset} of paragraphs) {
        document.drawText(
          text,
          {...column, y: y + ROW_PADDING + offset},
          style,
        );
      }
      y += height;
      drawRule(LIGHT_COLOURS.canvasLine);
    }
    y += GROUP_GAP;
  }
}
