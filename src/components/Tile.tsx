import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../theme';

/** A small square surface, for an icon beside a line of details. */
export function Tile({children}: {children: ReactNode}) {
  return (
    <View aria-hidden style={useStyles().tile}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({colours, radii, sizes}) => ({
  tile: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.tile,
    backgroundColor: colours.surface,
  },
}));
