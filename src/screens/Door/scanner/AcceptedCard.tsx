import {
  formatSeatLocation,
  formatSeatNumbers,
  splitTableLabel,
  type Guest,
  type SeatLocation,
} from '@foyer/domain/model';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {View} from 'react-native';
import {
  createThemedStyles,
  Icon,
  Row,
  Stack,
  Text,
  Touchable,
  useIsCompact,
  useTheme,
} from '../../../components';
import {
  formatCompanions,
  getGuestCategory,
  getGuestSeat,
  joinDetails,
  type DoorData,
} from '../doorData';
import {STORAGE_FULL_WARNING} from '../useCheckInCommands';
import {ArrivedStepper} from './ArrivedStepper';
import {CardSurface} from './CardSurface';

const MAX_LARGE_VALUE_LENGTH = 6;

type Props = {
  data: DoorData;
  guest: Guest;
  isSaved: boolean;
  onUndo: () => void;
  onArrivedCountChange: (guest: Guest, arrivedCount: number) => void;
};

function SeatValue({caption, value}: {caption: string; value: string}) {
  const styles = useStyles();
  return (
    <Stack gap="xs" style={styles.seatValue}>
      <Text variant="overline" colour="onDark">
        {caption}
      </Text>
      <Text
        variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'heading' : 'display'}
        colour="onDark"
        numberOfLines={2}>
        {value}
      </Text>
    </Stack>
  );
}

function SeatValues({seat}: {seat: SeatLocation}) {
  return (
    <>
      <SeatValue {...splitTableLabel(seat.tableLabel)} />
      <SeatValue
        caption={seat.seatIndexes.length === 1 ? 'Seat' : 'Seats'}
        value={formatSeatNumbers(seat.seatIndexes)}
      />
    </>
  );
}

export function AcceptedCard({
  data,
  guest,
  isSaved,
  onUndo,
  onArrivedCountChange,
}: Props) {
  const {sizes} = useTheme();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const seat = getGuestSeat(data, guest);
  const isParty = guest.partySize > 1;
  const summary = joinDetails(
    getGuestCategory(data.roster, guest)?.name,
    guest.source === 'walkIn' && 'Walk-in',
    isParty && `Party of ${guest.partySize}`,
    guest.replyStatus === 'notComing' && 'Had replied not coming',
    !seat && data.event.seatingMode === 'assigned' && 'No seat yet',
  );
  const detailLines = [summary, formatCompanions(guest)].filter(Boolean);

  return (
    <CardSurface
      colour="accepted"
      announcement={joinDetails(
        `${guest.name} checked in`,
        seat && formatSeatLocation(seat),
      )}>
      <Row gap="sm" style={styles.header}>
        <Icon icon={CircleCheck} colour="onDark" size={sizes.iconLarge} />
        <Text variant="bodyStrong" colour="onDark" style={styles.status}>
          Checked in
        </Text>
        <Touchable onPress={onUndo} style={styles.undoButton}>
          <View style={styles.undoPill}>
            <Text variant="label" colour="onDark">
              Undo
            </Text>
          </View>
        </Touchable>
      </Row>
      <Stack gap="none">
        <Text
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          colour="onDark"
          numberOfLines={2}>
          {guest.name}
        </Text>
        {detailLines.map(line => (
          <Text key={line} variant="small" colour="onDark" numberOfLines={2}>
            {line}
          </Text>
        ))}
      </Stack>
      {(seat || isParty) && (
        <Row canWrap align="flex-start" style={styles.values}>
          {seat && <SeatValues seat={seat} />}
          {isParty && (
            <ArrivedStepper guest={guest} onChange={onArrivedCountChange} />
          )}
        </Row>
      )}
      {!isSaved && (
        <Text role="alert" variant="label" colour="onDark">
          {STORAGE_FULL_WARNING}
        </Text>
      )}
    </CardSurface>
  );
}

const useStyles = createThemedStyles(({colours, radii, sizes, spacing}) => ({
  header: {marginTop: -spacing.sm, marginBottom: -spacing.xs},
  status: {flex: 1},
  undoButton: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  undoPill: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colours.scrim,
  },
  values: {marginTop: spacing.sm, columnGap: spacing.xl},
  seatValue: {flexShrink: 1},
}));
