import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import {
  Button,
  createThemedStyles,
  IconButton,
  Row,
  Stack,
  Text,
  useIsCompact,
} from '../../../components';
import {useAppNavigation} from '../../../navigation/routes';
import type {Designer} from '../useDesigner';
import {MAX_DRAWER_FONT_SCALE} from './fontScale';

const SWIPE_DISTANCE = 12;

type Props = {
  designer: Designer;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
};

function getTitle({seating}: Designer): string {
  if (seating.seatableGuests.length === 0) {
    return 'No guests yet';
  }
  return seating.unseatedGuests.length === 0
    ? 'Everyone is seated'
    : `${seating.unseatedGuests.length} to seat`;
}

export function DrawerHeader({designer, isExpanded, onExpandedChange}: Props) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const navigation = useAppNavigation();
  const {seating, proposalControls, editQueue, isEditable, activeSubject} =
    designer;
  const canPropose =
    isEditable &&
    seating.unseatedGuests.length > 0 &&
    seating.plan.tables.length > 0;
  const isUnseating =
    activeSubject && 'guestId' in activeSubject && activeSubject.isFromPlan;
  const swipeGesture = usePanGesture({
    activeOffsetY: [-SWIPE_DISTANCE, SWIPE_DISTANCE],
    onDeactivate: event => {
      'worklet';
      scheduleOnRN(onExpandedChange, event.translationY < 0);
    },
  });
  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false}>
        <View style={styles.grabber} />
        <Row gap="xs" style={styles.row}>
          <Stack isFlexible>
            <Text
              role="heading"
              variant="subheading"
              colour={isUnseating ? 'dangerText' : 'text'}
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_DRAWER_FONT_SCALE}>
              {isUnseating ? 'Drop here to unseat' : getTitle(designer)}
            </Text>
          </Stack>
          {seating.seatableGuests.length > 0 && (
            <IconButton
              variant="plain"
              icon={isExpanded ? ChevronDown : Search}
              label={isExpanded ? 'Collapse the guest list' : 'Search guests'}
              onPress={() => onExpandedChange(!isExpanded)}
            />
          )}
          {isEditable && seating.seatableGuests.length === 0 && (
            <Button
              label="Add guests"
              variant="tinted"
              size="small"
              onPress={() =>
                navigation.navigate('Guests', {eventId: seating.eventId})
              }
            />
          )}
          {canPropose && !isUnseating && (
            <Button
              label="Seat everyone"
              icon={isCompact ? undefined : WandSparkles}
              variant="tinted"
              size="small"
              isLoading={proposalControls.isRequesting}
              isDisabled={editQueue.pendingCount > 0}
              onPress={designer.requestProposal}
            />
          )}
        </Row>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({colours, radii, sizes, spacing}) => ({
  grabber: {
    alignSelf: 'center',
    width: sizes.avatar,
    height: spacing.xs,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colours.canvasLine,
  },
  row: {minHeight: sizes.touchTarget},
}));
