export {getCategoryTone} from './categoryColours';
export {createThemedStyles, ThemeProvider, useTheme} from './ThemeProvider';
export type {ColourName, Theme, Tone} from './themes';
export {durationsMs, type TextVariant} from './tokens';
