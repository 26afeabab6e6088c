import {useWindowDimensions} from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.4;

/** True at the system's accessibility text sizes. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
