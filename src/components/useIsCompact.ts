import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True on a narrow phone, or when large text leaves as little room. */
export function useIsCompact(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
