import {
  getSeatPositions,
  getTableTop,
  type Footprint,
  type Point,
} from '@foyer/domain/seating';
import {splitTableLabel, type SeatingTable} from '@foyer/domain/model';
import {memo} from 'react';
import {G, Text} from 'react-native-svg';
import {useTheme} from '../../../theme';
import type {GetSeatAppearances} from './seatAppearance';

const LABEL_FONT_SIZES = {min: 10, max: 14};
const OVERVIEW_FONT_SIZES = {min: 17, max: 34};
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
  fontSizes: {min: number; max: number},
): {text: string; fontSize: number} {
  const characters = Array.from(label);
  const fittingFontSize = width / (characters.length * GLYPH_WIDTH_RATIO);
  if (fittingFontSize >= fontSizes.min) {
    return {
      text: label,
      fontSize: Math.min(fontSizes.max, fittingFontSize),
    };
  }
  const characterCount = Math.floor(
    width / (fontSizes.min * GLYPH_WIDTH_RATIO),
  );
  return {
    text: `${characters
      .slice(0, characterCount - 1)
      .join('')
      .trim()}…`,
    fontSize: fontSizes.min,
  };
}

/** A label along `surface`, never upside down. In an overview it grows to fill the surface. */
export function SurfaceLabel({
  surface,
  label,
  detail,
  isOverview,
}: {
  surface: Footprint;
  label: string;
  detail?: string;
  isOverview: boolean;
}) {
  const {colours} = useTheme();
  const rotation = surface.isRound ? 0 : ((surface.rotation + 90) % 180) - 90;
  const fontSizes = isOverview
    ? {
        ...OVERVIEW_FONT_SIZES,
        max: Math.min(OVERVIEW_FONT_SIZES.max, surface.height - LABEL_PADDING),
      }
    : LABEL_FONT_SIZES;
  return (
    <G transform={`translate(${surface.x} ${surface.y}) rotate(${rotation})`}>
      <CentredText
        x={0}
        y={detail ? -7 : 0}
        {...fitLabel(label, surface.width - LABEL_PADDING, fontSizes)}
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
  /** Omits the seats' text and shortens "Table 12" to "12". */
  isOverview: boolean;
  getSeatAppearances: GetSeatAppearances;
  getDetail?: (table: SeatingTable) => string;
};

export const TableText = memo(function TableTextView({
  table,
  isOverview,
  getSeatAppearances,
  getDetail,
}: TableTextProps) {
  const positions = getSeatPositions(table);
  const detail =
    isOverview || table.shape === 'row' ? undefined : getDetail?.(table);
  return (
    <>
      <SurfaceLabel
        surface={getTableTop(table)}
        label={isOverview ? splitTableLabel(table.label).value : table.label}
        isOverview={isOverview}
        detail={detail}
      />
      {!isOverview &&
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
