import {Dimensions, StyleSheet, Text, TextInput} from 'react-native';
import type {TextProps} from 'react-native';

const DEFAULT_ROOT_FONT_SIZE = 16;

/** react-native-web's Text and TextInput are `forwardRef` objects. */
interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): unknown;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const {fontSize, lineHeight} = StyleSheet.flatten(props.style) ?? {};
  if (props.allowFontScaling === false || fontSize === undefined) {
    return props;
  }
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const scaledStyle = {
    fontSize: fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return {...props, style: [props.style, scaledStyle]};
}

function scaleComponent(component: unknown, fontScale: number) {
  const forwardRefComponent = component as ForwardRefComponent;
  const {render} = forwardRefComponent;
  forwardRefComponent.render = (props, ref) =>
    render(scaleTextProps(props, fontScale), ref);
}

function reportFontScale(fontScale: number) {
  const setFontScale = () => (Dimensions.get('window').fontScale = fontScale);
  setFontScale();
  // A resize resets `fontScale` to 1. This listener runs before the app's.
  Dimensions.addEventListener('change', setFontScale);
}

/**
 * Applies the browser's font size setting as a phone applies its text size,
 * which react-native-web does not. Call it before the first render.
 */
export function emulateFontScale() {
  const {fontSize} = getComputedStyle(document.documentElement);
  const fontScale = parseFloat(fontSize) / DEFAULT_ROOT_FONT_SIZE;
  reportFontScale(fontScale);
  scaleComponent(Text, fontScale);
  scaleComponent(TextInput, fontScale);
}
