import {formatDate} from '@foyer/domain/time';
import {Text} from './Text';
import {Tile} from './Tile';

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
