import {DARK_COLOURS, LIGHT_COLOURS, type Colours} from '@foyer/domain/brand';
import {opacities, radii, shadows, sizes, spacing, typography} from './tokens';

export type Scheme = 'light' | 'dark';
export type ColourName = keyof Colours;
export type Tone = 'neutral' | 'brand' | 'success' | 'info' | 'danger';

function createTheme(scheme: Scheme, colours: Colours) {
  const tones: Record<Tone, {text: string; tint: string}> = {
    neutral: {text: colours.textSecondary, tint: colours.surfaceMuted},
    brand: {text: colours.brandText, tint: colours.brandTint},
    success: {text: colours.successText, tint: colours.successTint},
    info: {text: colours.infoText, tint: colours.infoTint},
    danger: {text: colours.dangerText, tint: colours.dangerTint},
  };
  return {
    scheme,
    isDark: scheme === 'dark',
    colours,
    tones,
    spacing,
    radii,
    sizes,
    typography,
    shadows,
    opacities,
  };
}

export type Theme = ReturnType<typeof createTheme>;

export const THEMES: Record<Scheme, Theme> = {
  light: createTheme('light', LIGHT_COLOURS),
  dark: createTheme('dark', DARK_COLOURS),
};
