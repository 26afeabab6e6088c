import {transformPoint, type Footprint, type Point} from './footprint';

const CORNER_RADIUS = 8;

function formatNumber(value: number): number {
  return Math.round(value * 10) / 10;
}

function formatPoint({x, y}: Point): string {
  return `${formatNumber(x)} ${formatNumber(y)}`;
}

/** SVG path data. Paths can be concatenated to draw many shapes with one element. */
export function buildCirclePath(centre: Point, radius: number): string {
  const left = formatPoint({x: centre.x - radius, y: centre.y});
  const right = formatPoint({x: centre.x + radius, y: centre.y});
  const arc = `A${formatNumber(radius)} ${formatNumber(radius)} 0 0 1 `;
  return `M${left}${arc}${right}${arc}${left}Z`;
}

/** SVG path data for a circle or a rotated rectangle with rounded corners. */
export function buildOutlinePath(footprint: Footprint): string {
  if (footprint.isRound) {
    return buildCirclePath(footprint, footprint.width / 2);
  }
  const corners = [0, 1, 2, 3].map(quarterTurns => {
    const pose = {
      ...footprint,
      rotation: footprint.rotation + 90 * quarterTurns,
    };
    const x = (quarterTurns % 2 === 0 ? footprint.width : footprint.height) / 2;
    const y =
      -(quarterTurns % 2 === 0 ? footprint.height : footprint.width) / 2;
    const start = formatPoint(transformPoint({x: x - CORNER_RADIUS, y}, pose));
    const end = formatPoint(transformPoint({x, y: y + CORNER_RADIUS}, pose));
    return `${start}A${CORNER_RADIUS} ${CORNER_RADIUS} 0 0 1 ${end}`;
  });
  return `M${corners.join('L')}Z`;
}
