import {
  getSeatPositions,
  getTableTop,
  type Footprint,
  type Point,
} from '@foyer/domain/seating';
import type {SeatingTable} from '@foyer/domain/model';
import {memo} from 'react';
import {G, Text} from 'react-native-svg';
import {useTheme} from '../../../theme';
import type {GetSeatAppearances} from './seatAppearance';

const MAX_LABEL_FONT_SIZE = 14;
const MIN_LABEL_FONT_SIZE = 10;
const DETAIL_FONT_SIZE = 11;
/** Average glyph width and baseline offset, as shares of the font size. SVG text cannot be measured before it is drawn. */
const GLYPH_WIDTH_RATIO = 0.6;
const BASELINE_RATIO = 0.36;
const LABEL_PADDING = 8;

type CentredTextProps = Point & {
  text: string;
  fontSize: number;
  fill: string;
  isBold?: boolean;
};

function CentredText({x, y, text, fontSize, fill, isBold}: CentredTextProps) {
  return (
    <Text
      x={x}
      y={y + fontSize * BASELINE_RATIO}
      textAnchor="middle"
      fontSize={fontSize}
      fontWeight={isBold ? '700' : '400'}
      fill={fill}>
      {text}
    </Text>
  );
}

function fitLabel(
  label: string,
  width: number,
): {text: string; fontSize: number} {
  const characters = Array.from(label);
  const fittingFontSize = width / (characters.length * GLYPH_WIDTH_RATIO);
  if (fittingFontSize >= MIN_LABEL_FONT_SIZE) {
    return {
      text: label,
      fontSize: Math.min(MAX_LABEL_FONT_SIZE, fittingFontSize),
    };
  }
  const characterCount = Math.floor(
    width / (MIN_LABEL_FONT_SIZE * GLYPH_WIDTH_RATIO),
  );
  return {
    text: `${characters
      .slice(0, characterCount - 1)
      .join('')
      .trim()}…`,
    fontSize: MIN_LABEL_FONT_SIZE,
  };
}

/** A label along `surface`, never upside down. */
export function SurfaceLabel({
  surface,
  label,
  detail,
}: {
  surface: Footprint;
  label: string;
  detail?: string;
}) {
  const {colours} = useTheme();
  const rotation = surface.isRound ? 0 : ((surface.rotation + 90) % 180) - 90;
  return (
    <G transform={`translate(${surface.x} ${surface.y}) rotate(${rotation})`}>
      <CentredText
        x={0}
        y={detail ? -7 : 0}
        {...fitLabel(label, surface.width - LABEL_PADDING)}
        fill={colours.text}
        isBold
      />
      {!!detail && (
        <CentredText
          x={0}
          y={9}
          text={detail}
          fontSize={DETAIL_FONT_SIZE}
          fill={colours.textSecondary}
        />
      )}
    </G>
  );
}

type TableTextProps = {
  table: SeatingTable;
  hasSeatText: boolean;
  getSeatAppearances: GetSeatAppearances;
  getDetail?: (table: SeatingTable) => string;
};

export const TableText = memo(function TableTextView({
  table,
  hasSeatText,
  getSeatAppearances,
  getDetail,
}: TableTextProps) {
  const positions = getSeatPositions(table);
  const detail =
    hasSeatText && table.shape !== 'row' ? getDetail?.(table) : undefined;
  return (
    <>
      <SurfaceLabel
        surface={getTableTop(table)}
        label={table.label}
        detail={detail}
      />
      {hasSeatText &&
        getSeatAppearances(table).map(
          ({text, textColour, isEmphasized}, index) => (
            <CentredText
              key={index}
              {...positions[index]!}
              text={text}
              fontSize={DETAIL_FONT_SIZE}
              fill={textColour}
              isBold={isEmphasized}
            />
          ),
        )}
    </>
  );
});
