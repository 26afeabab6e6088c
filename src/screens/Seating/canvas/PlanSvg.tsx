import {GRID_SIZE} from '@foyer/domain/seating';
import {useId} from 'react';
import Svg, {Circle, Defs, Pattern, Rect} from 'react-native-svg';
import {useTheme} from '../../../theme';
import type {RenderWindow} from './camera';
import {PlanDrawing, type PlanContent} from './PlanDrawing';

const MIN_GRID_SCALE = 0.5;

type Props = PlanContent & {renderWindow: RenderWindow; hasGrid?: boolean};

/** Draws `renderWindow` of the plan, at that window's scale. */
export function PlanSvg({hasGrid, ...drawingProps}: Props) {
  const {colours} = useTheme();
  const patternId = useId();
  const {x, y, width, height, scale} = drawingProps.renderWindow;
  return (
    <Svg
      width={width * scale}
      height={height * scale}
      viewBox={`${x} ${y} ${width} ${height}`}>
      {hasGrid && scale >= MIN_GRID_SCALE && (
        <>
          <Defs>
            <Pattern
              id={patternId}
              width={GRID_SIZE}
              height={GRID_SIZE}
              patternUnits="userSpaceOnUse">
              <Circle
                cx={GRID_SIZE / 2}
                cy={GRID_SIZE / 2}
                r={1}
                fill={colours.canvasLine}
              />
            </Pattern>
          </Defs>
          <Rect
            x={x}
            y={y}
            width={width}
            height={height}
            fill={`url(#${patternId})`}
          />
        </>
      )}
      <PlanDrawing {...drawingProps} />
    </Svg>
  );
}
