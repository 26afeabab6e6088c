/** Each pattern is white SVG markup for a 400 × 300 view box, densest at the top right and clear of the title. */

function renderRepeated(count: number, renderItem: (index: number) => string) {
  return Array.from({length: count}, (_, index) => renderItem(index)).join('');
}

/** A low-discrepancy fraction in [0, 1), so that a cover is the same on every render. */
function getFraction(index: number, step: number): number {
  return ((index + 1) * step) % 1;
}

/** 1 at the top of the view box and 0.15 from `y` = 200 down, where a title is drawn. */
function getFadeFactor(y: number): number {
  return Math.max(0.15, Math.min(1, (215 - y) / 100));
}

export function renderArches(): string {
  return renderRepeated(7, index => {
    const radius = 32 + index * 27;
    return `<path d="M${300 - radius} 300V165a${radius} ${radius} 0 0 1 ${radius * 2} 0V300" fill="#fff" fill-opacity="0.035" stroke="#fff" stroke-opacity="${(0.5 - index * 0.06).toFixed(2)}"/>`;
  });
}

export function renderConfetti(): string {
  return renderRepeated(64, index => {
    const x = Math.round(Math.sqrt(getFraction(index, 0.7549)) * 400);
    const y = Math.round(getFraction(index, 0.5698) * 250);
    const opacity = (
      (0.2 + getFraction(index, 0.318) * 0.55) *
      getFadeFactor(y)
    ).toFixed(2);
    return index % 3 === 0
      ? `<circle cx="${x}" cy="${y}" r="3.5" fill="#fff" fill-opacity="${opacity}"/>`
      : `<rect x="${x}" y="${y}" width="14" height="5" rx="2.5" transform="rotate(${(index * 47) % 180} ${x} ${y})" fill="#fff" fill-opacity="${opacity}"/>`;
  });
}

export function renderSeatGrid(): string {
  return renderRepeated(80, index => {
    const column = index % 8;
    const row = Math.floor(index / 8);
    const y = 4 + row * 30;
    const opacity =
      ((0.03 + column * 0.04) * getFraction(index, 0.618) + 0.02) *
      getFadeFactor(y);
    return `<rect x="${164 + column * 30}" y="${y}" width="20" height="20" rx="6" fill="#fff" fill-opacity="${opacity.toFixed(2)}"/>`;
  });
}

export function renderOverlappingCircles(): string {
  return renderRepeated(6, index => {
    const angle = (index * Math.PI) / 3;
    const x = Math.round(305 + Math.cos(angle) * 62);
    const y = Math.round(130 + Math.sin(angle) * 62);
    return `<circle cx="${x}" cy="${y}" r="62" fill="#fff" fill-opacity="0.07" stroke="#fff" stroke-opacity="0.3"/>`;
  });
}

export function renderStringLights(): string {
  return renderRepeated(3, row => {
    const startY = 14 + row * 44;
    const getY = (progress: number) =>
      Math.round(
        startY + 130 * progress * (1 - progress) + row * 14 * progress,
      );
    const bulbs = renderRepeated(10, index => {
      const progress = (index + (row % 2) / 2 + 0.25) / 10;
      const centre = `cx="${Math.round(progress * 400)}" cy="${getY(progress) + 4}"`;
      return `<circle ${centre} r="10" fill="#fff" fill-opacity="0.09"/><circle ${centre} r="3.5" fill="#FFF3D6" fill-opacity="${(0.9 - row * 0.28).toFixed(2)}"/>`;
    });
    return `<path d="M0 ${startY}Q200 ${startY + 65 + row * 7} 400 ${getY(1)}" fill="none" stroke="#fff" stroke-opacity="0.25"/>${bulbs}`;
  });
}

export function renderWaves(): string {
  return renderRepeated(9, index => {
    const offset = index * 22;
    return `<path d="M${40 + offset} 0C${90 + offset} ${150 - offset / 2} ${270 + offset / 3} ${90 - offset / 3} 400 ${290 - offset}V0Z" fill="#fff" fill-opacity="0.03" stroke="#fff" stroke-opacity="0.22"/>`;
  });
}
