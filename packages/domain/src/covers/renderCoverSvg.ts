import type {OccasionType} from '../model';
import {
  renderArches,
  renderConfetti,
  renderOverlappingCircles,
  renderSeatGrid,
  renderStringLights,
  renderWaves,
} from './patterns';

/** `brand` is the artwork of screens and pages that belong to no event. */
export type CoverName = OccasionType | 'brand';

/** Gradient stops from the bottom left to the top right. */
export const COVER_COLOURS: Record<CoverName, [string, string, string]> = {
  wedding: ['#6E1E4B', '#C2416B', '#F7AE9A'],
  birthday: ['#A8234F', '#F0603C', '#FFC24D'],
  seminar: ['#1B1B64', '#3B3DB8', '#5C97F5'],
  meeting: ['#0B3B44', '#0F7B7A', '#6FD3AE'],
  social: ['#26124D', '#6D2BB5', '#E86FB4'],
  other: ['#22304A', '#47648C', '#E3B58F'],
  brand: ['#FF7A2E', '#FF9A4F', '#FFBE7D'],
};

const PATTERN_RENDERERS: Record<CoverName, () => string> = {
  wedding: renderArches,
  birthday: renderConfetti,
  seminar: renderSeatGrid,
  meeting: renderOverlappingCircles,
  social: renderStringLights,
  other: renderWaves,
  brand: renderArches,
};

/**
 * Returns an SVG that fills and crops to any box. Pass a unique `gradientId`
 * when one document holds the same cover more than once.
 */
export function renderCoverSvg(
  name: CoverName,
  gradientId = `cover-${name}`,
): string {
  const stops = COVER_COLOURS[name]
    .map(
      (colour, index) => `<stop offset="${index / 2}" stop-color="${colour}"/>`,
    )
    .join('');
  return (
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300" preserveAspectRatio="xMidYMid slice">' +
    `<defs><linearGradient id="${gradientId}" x1="0" y1="0.85" x2="1" y2="0.15">${stops}</linearGradient></defs>` +
    `<rect width="400" height="300" fill="url(#${gradientId})"/>${PATTERN_RENDERERS[name]()}</svg>`
  );
}
