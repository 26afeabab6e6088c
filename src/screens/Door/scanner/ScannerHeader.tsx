import Flashlight from 'lucide-react-native/icons/flashlight';
import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  createThemedStyles,
  Icon,
  IconButton,
  Row,
  Stack,
  Text,
  useTheme,
} from '../../../components';
import {useAppNavigation} from '../../../navigation/routes';
import {getRosterCounts} from '../../../store/rosterSelectors';
import type {DoorData} from '../doorData';
import {useSyncStatus} from './useSyncStatus';

const MAX_FONT_SCALE = 1.4;

type Props = {
  data: DoorData;
  torch: {isOn: boolean; onToggle: () => void} | null;
};

export function ScannerHeader({data, torch}: Props) {
  const {sizes} = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const {icon, label, lastSyncLabel} = useSyncStatus(data);
  const {checkedInCount, checkedInTicketCount, ticketCount} = getRosterCounts(
    data.roster,
  );
  const ticketlessCount = checkedInCount - checkedInTicketCount;
  const captionProps = {
    variant: 'caption',
    colour: 'onDark',
    align: 'center',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;

  return (
    <View style={[styles.header, {paddingTop: insets.top}]}>
      <Row gap="sm" align="flex-start" style={styles.bar}>
        <View style={styles.slot}>
          <IconButton
            icon={X}
            label="Close scanner"
            variant="onDark"
            onPress={navigation.goBack}
          />
        </View>
        <Stack gap="none" justify="center" isFlexible style={styles.lines}>
          <Text
            role="heading"
            variant="subheading"
            colour="onDark"
            align="center"
            isTabular
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {ticketCount === 0
              ? `${checkedInCount} checked in`
              : `${checkedInTicketCount} of ${ticketCount} checked in`}
          </Text>
          {ticketCount > 0 && ticketlessCount > 0 && (
            <Text
              {...captionProps}>{`+${ticketlessCount} without a ticket`}</Text>
          )}
          <Row gap="xs" justify="center">
            <Icon icon={icon} colour="onDark" size={sizes.iconSmall} />
            <Text {...captionProps} style={styles.status}>
              {label}
            </Text>
          </Row>
          {lastSyncLabel && <Text {...captionProps}>{lastSyncLabel}</Text>}
        </Stack>
        <View style={styles.slot}>
          {torch && (
            <IconButton
              icon={Flashlight}
              label={torch.isOn ? 'Turn torch off' : 'Turn torch on'}
              variant={torch.isOn ? 'primary' : 'onDark'}
              onPress={torch.onToggle}
            />
          )}
        </View>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({colours, sizes, spacing}) => ({
  // The scrim keeps white text readable over a bright camera image.
  header: {backgroundColor: colours.scrim},
  // A toast starts at `sizes.header`. That height holds three lines, and the buttons stay inside it when there are more.
  bar: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm},
  slot: {
    width: sizes.touchTarget,
    height: sizes.header,
    justifyContent: 'center',
  },
  lines: {minHeight: sizes.header},
  status: {flexShrink: 1},
}));
