import {formatPartyName, type Guest} from '@foyer/domain/model';
import {View} from 'react-native';
import {Avatar, createThemedStyles, ListRow, Text} from '../../../components';

type Props = {
  seatNumber: number;
  /** Undefined for a free seat. */
  guest: Guest | undefined;
  companionNumber: number;
  colour: string | null;
  onPress: (() => void) | undefined;
};

export function SeatRow({
  seatNumber,
  guest,
  companionNumber,
  colour,
  onPress,
}: Props) {
  const styles = useStyles();
  const rowProps = {
    variant: 'plain',
    subtitle: `Seat ${seatNumber}`,
    onPress,
  } as const;
  if (!guest) {
    const freeSeat = (
      <View aria-hidden style={styles.freeSeat}>
        <Text variant="small" colour="textSecondary" allowFontScaling={false}>
          {seatNumber}
        </Text>
      </View>
    );
    return <ListRow {...rowProps} title="Free" leading={freeSeat} />;
  }
  const companionName = guest.companionNames[companionNumber - 1];
  return (
    <ListRow
      {...rowProps}
      title={
        companionNumber === 0
          ? formatPartyName(guest)
          : companionName || `Guest of ${guest.name}`
      }
      leading={<Avatar name={companionName || guest.name} colour={colour} />}
    />
  );
}

const useStyles = createThemedStyles(({colours, radii, sizes}) => ({
  freeSeat: {
    width: sizes.avatar,
    height: sizes.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colours.inputBorder,
    borderRadius: radii.full,
  },
}));
