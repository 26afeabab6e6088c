import {
  formatPartyName,
  formatSeatLocation,
  type Guest,
} from '@foyer/domain/model';
import {useEffect, useRef, useState} from 'react';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import {Avatar, createThemedStyles, Stack, Text} from '../../../components';
import type {SeatingData} from '../useSeatingData';
import type {SeatTarget} from './dropTargets';
import type {DragController} from './useDragController';

const CHIP_WIDTH = 204;
/** Larger text would not fit `CHIP_WIDTH`. */
const MAX_FONT_SCALE = 1.15;
/** Keeps the chip above the finger and the highlighted seats. */
const CHIP_OFFSET_Y = 100;
/** The caption is React state, so it follows only a target that the finger rests on. */
const CAPTION_DELAY_MS = 120;

type Target = SeatTarget | 'drawer' | null;

function formatCaption(
  target: Target,
  {plan, guestsById}: SeatingData,
): string {
  if (target === null || target === 'drawer') {
    return target ? 'Drop to unseat' : 'Drop on a seat';
  }
  const {tableId, seatIndexes, swapGuestId} = target;
  const tableLabel =
    plan.tables.find(table => table.id === tableId)?.label ?? '';
  if (!seatIndexes) {
    return `No room at ${tableLabel}`;
  }
  return swapGuestId
    ? `Swap with ${guestsById.get(swapGuestId)?.name}`
    : formatSeatLocation({tableId, tableLabel, seatIndexes});
}

type Props = {guest: Guest; seating: SeatingData; controller: DragController};

/** Separate from the chip, so that a new target renders one line of text. */
function DropCaption({seating, controller}: Omit<Props, 'guest'>) {
  const {subject, pointer, seatTarget, viewport} = controller;
  const [target, setTarget] = useState<Target>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const scheduleTarget = useLatestCallback((nextTarget: Target) => {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(
      () => setTarget(nextTarget),
      CAPTION_DELAY_MS,
    );
  });
  useEffect(() => () => clearTimeout(timerRef.current), []);
  useAnimatedReaction(
    (): Target => {
      const party = subject.get();
      const isFromPlan = party && 'guestId' in party && party.isFromPlan;
      return isFromPlan && pointer.get().y > viewport.get().height
        ? 'drawer'
        : seatTarget.get();
    },
    (next, previous) => {
      if (next !== previous) {
        scheduleOnRN(scheduleTarget, next);
      }
    },
  );
  return (
    <Text
      variant="caption"
      colour="textSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {formatCaption(target, seating)}
    </Text>
  );
}

/** Follows the finger during a guest's drag and says what a drop would do. */
export function PartyChip({guest, seating, controller}: Props) {
  const styles = useStyles();
  const {pointer, viewport} = controller;
  const positionStyle = useAnimatedStyle(() => {
    const {x, y} = pointer.get();
    const left = Math.max(
      0,
      Math.min(viewport.get().width - CHIP_WIDTH, x - CHIP_WIDTH / 2),
    );
    return {
      transform: [
        {translateX: left},
        {translateY: y - CHIP_OFFSET_Y},
        {rotate: '-3deg'},
      ],
    };
  });

  return (
    <Animated.View style={[styles.chip, positionStyle]}>
      <Avatar name={guest.name} colour={seating.getGuestColour(guest)} />
      <Stack gap="none" isFlexible>
        <Text
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatPartyName(guest)}
        </Text>
        <DropCaption seating={seating} controller={controller} />
      </Stack>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({colours, radii, shadows, spacing}) => ({
  chip: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: CHIP_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingRight: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colours.surfaceRaised,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
