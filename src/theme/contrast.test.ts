import {CATEGORY_COLOURS} from '@foyer/domain/model';
import {getCategoryTone} from './categoryColours';
import {THEMES} from './themes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const NEUTRAL_SURFACES = ['background', 'surface', 'surfaceMuted', 'canvas'];
const TINTS = ['brandTint', 'successTint', 'infoTint', 'dangerTint'];

const SURFACES_BY_TEXT_COLOUR = {
  text: [...NEUTRAL_SURFACES, ...TINTS, 'surfaceRaised'],
  textSecondary: [...NEUTRAL_SURFACES, ...TINTS],
  brandText: [...NEUTRAL_SURFACES, 'brandTint', 'surfaceRaised'],
  successText: [...NEUTRAL_SURFACES, 'successTint'],
  infoText: [...NEUTRAL_SURFACES, 'infoTint'],
  dangerText: [...NEUTRAL_SURFACES, 'dangerTint'],
  onBrand: ['brand', 'onBrandSurface'],
  onDark: ['accepted', 'refused'],
};

const TEXT_PAIRS = Object.entries(SURFACES_BY_TEXT_COLOUR).flatMap(
  ([text, surfaces]) => surfaces.map(surface => [text, surface]),
);

function getLuminance(hexColour) {
  const [red, green, blue] = hexColour
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColour, secondColour) {
  const luminances = [firstColour, secondColour].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('measures the WCAG contrast ratio', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(getContrast('#FFFFFF', '#FF8A3C')).toBeCloseTo(2.35, 1);
});

describe.each(['light', 'dark'])('the %s theme', scheme => {
  const theme = THEMES[scheme];
  const {colours} = theme;

  it.each(TEXT_PAIRS)('has AA contrast for %s on %s', (text, surface) => {
    expect(getContrast(colours[text], colours[surface])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(['background', 'surface'])(
    'has a visible input border on %s',
    surface => {
      expect(
        getContrast(colours.inputBorder, colours[surface]),
      ).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
    },
  );

  it.each(CATEGORY_COLOURS)(
    'has AA contrast on the tint of category colour %s',
    colour => {
      const {text, tint} = getCategoryTone(theme, colour);

      expect(getContrast(text, tint)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});

it.each(CATEGORY_COLOURS)(
  'has AA contrast for white text on category colour %s',
  colour => {
    expect(getContrast('#FFFFFF', colour)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  },
);
