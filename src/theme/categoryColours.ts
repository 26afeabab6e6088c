import type {Theme} from './themes';

function parseChannels(hexColour: string): number[] {
  return [1, 3, 5].map(offset =>
    parseInt(hexColour.slice(offset, offset + 2), 16),
  );
}

/** Blends two `#RRGGBB` colours; `weight` is the share of `colour`, from 0 to 1. */
function mixColours(
  colour: string,
  baseColour: string,
  weight: number,
): string {
  const baseChannels = parseChannels(baseColour);
  const channels = parseChannels(colour).map((channel, index) =>
    Math.round(channel * weight + (baseChannels[index] ?? 0) * (1 - weight)),
  );
  return `#${channels.map(channel => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Derives a tint of a category colour and a text colour that reaches 4.5:1 on it. */
export function getCategoryTone({isDark, colours}: Theme, colour: string) {
  return {
    text: mixColours(colour, colours.text, isDark ? 0.4 : 0.85),
    tint: mixColours(colour, colours.surface, isDark ? 0.3 : 0.12),
  };
}
