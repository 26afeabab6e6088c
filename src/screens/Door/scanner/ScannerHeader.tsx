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
      <Row gap="sm" style={styles.bar}>
        <IconButton
          icon={X}
          label="Close scanner"
          variant="onDark"
          onPress={navigation.goBack}
        />
        <Stack gap="none" isFlexible>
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
        <View style={styles.torch}>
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
  // Tall enough for the last sync line, so the camera overlay does not shift when the signal drops.
  bar: {
    minHeight: sizes.header + spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  status: {flexShrink: 1},
  torch: {width: sizes.touchTarget},
}));
