import {formatDate} from '@foyer/domain/time';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../theme';
import {Text} from './Text';

/** A small square surface, for an icon beside a line of details. */
export function Tile({children}: {children: ReactNode}) {
  return (
    <View aria-hidden style={useStyles().tile}>
      {children}
    </View>
  );
}

/** The month and day of `time`. Screen readers skip it, so state the date beside it too. */
export function DateTile({time, timeZone}: {time: number; timeZone: string}) {
  return (
    <Tile>
      <Text variant="overline" colour="brandText" allowFontScaling={false}>
        {formatDate(time, timeZone, 'MMM')}
      </Text>
      <Text variant="subheading" allowFontScaling={false}>
        {formatDate(time, timeZone, 'd')}
      </Text>
    </Tile>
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
