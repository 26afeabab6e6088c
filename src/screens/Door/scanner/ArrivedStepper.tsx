import type {Guest} from '@foyer/domain/model';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import {
  createThemedStyles,
  Icon,
  Row,
  Stack,
  Text,
  Touchable,
  useTheme,
} from '../../../components';

type Props = {
  guest: Guest;
  onChange: (guest: Guest, arrivedCount: number) => void;
};

export function ArrivedStepper({guest, onChange}: Props) {
  const {sizes, spacing} = useTheme();
  const styles = useStyles();
  const iconSize = sizes.iconLarge + spacing.xs;
  const {arrivedCount, partySize} = guest;
  return (
    <Stack gap="none" align="center" style={styles.stepper}>
      <Text variant="overline" colour="onDark">
        Arrived
      </Text>
      <Row gap="none">
        <Touchable
          aria-label="One fewer arrived"
          disabled={arrivedCount <= 1}
          onPress={() => onChange(guest, arrivedCount - 1)}
          style={styles.button}>
          <Icon icon={CircleMinus} colour="onDark" size={iconSize} />
        </Touchable>
        <Text
          aria-label={`${arrivedCount} of ${partySize} arrived`}
          aria-live="polite"
          variant="title"
          colour="onDark"
          align="center"
          isTabular
          style={styles.count}>
          {arrivedCount}
        </Text>
        <Touchable
          aria-label="One more arrived"
          disabled={arrivedCount >= partySize}
          onPress={() => onChange(guest, arrivedCount + 1)}
          style={styles.button}>
          <Icon icon={CirclePlus} colour="onDark" size={iconSize} />
        </Touchable>
      </Row>
    </Stack>
  );
}

const useStyles = createThemedStyles(({sizes, spacing}) => ({
  stepper: {
    marginLeft: 'auto',
    marginRight: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: {minWidth: spacing.xl},
}));
