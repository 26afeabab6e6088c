/** Colours that are the same in both schemes. */
const FIXED_COLOURS = {
  brand: '#FF8A3C',
  onBrand: '#1F1F1F',
  onBrandSurface: '#FFB282',
  accepted: '#16794C',
  refused: '#C62828',
  /** Text and icons on covers, category colours, `accepted` and `refused`. */
  onDark: '#FFFFFF',
  onDarkSurface: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  qrModule: '#000000',
  qrBackground: '#FFFFFF',
};

export const LIGHT_COLOURS = {
  ...FIXED_COLOURS,
  brandText: '#C2410C',
  brandTint: '#FFF3EB',
  brandTintStrong: '#FFD2B3',
  background: '#FAFAFA',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  surfaceMuted: '#F0EFEC',
  border: '#EDEDED',
  inputBorder: '#8A8A8A',
  text: '#1F1F1F',
  textSecondary: '#666666',
  successText: '#1B6B2A',
  successTint: '#E8F5E9',
  infoText: '#1565C0',
  infoTint: '#E3F2FD',
  dangerText: '#C62828',
  dangerTint: '#FFEBEE',
  canvas: '#F6F3EE',
  canvasLine: '#DDD5C8',
};

export type Colours = typeof LIGHT_COLOURS;

export const DARK_COLOURS: Colours = {
  ...FIXED_COLOURS,
  brandText: '#FFA366',
  brandTint: '#33200F',
  brandTintStrong: '#6B3D1A',
  background: '#121212',
  surface: '#1E1E1E',
  surfaceRaised: '#3D3D3D',
  surfaceMuted: '#2A2A2A',
  border: '#2E2E2E',
  inputBorder: '#7A7A7A',
  text: '#F5F5F5',
  textSecondary: '#A8A8A8',
  successText: '#7FD492',
  successTint: '#15301C',
  infoText: '#8FC3FA',
  infoTint: '#132A42',
  dangerText: '#FF9C96',
  dangerTint: '#401A1A',
  canvas: '#191714',
  canvasLine: '#403A32',
};
