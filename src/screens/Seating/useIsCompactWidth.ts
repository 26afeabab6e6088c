import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** On the narrowest phones, buttons drop their icons so that each row of controls fits. */
export function useIsCompactWidth(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
