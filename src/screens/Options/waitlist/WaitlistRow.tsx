import {formatPartyName, type WaitlistEntry} from '@foyer/domain/model';
import {formatDateTime} from '@foyer/domain/time';
import X from 'lucide-react-native/icons/x';
import {
  Button,
  Card,
  createThemedStyles,
  IconButton,
  Row,
  Stack,
  Text,
  useIsCompact,
} from '../../../components';

type Props = {
  entry: WaitlistEntry;
  /** Starts at 1. */
  position: number;
  timeZone: string;
  actions: {
    isDisabled: boolean;
    onAdmit: () => void;
    onRemove: () => void;
  } | null;
};

export function WaitlistRow({entry, position, timeZone, actions}: Props) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  return (
    <Card style={styles.card}>
      <Row canWrap={isCompact} gap="sm" justify="flex-end">
        <Row style={[styles.details, isCompact && styles.fullWidthDetails]}>
          <Stack align="center" justify="center" style={styles.position}>
            <Text
              variant="label"
              colour="brandText"
              isTabular
              maxFontSizeMultiplier={1.3}
              aria-label={`Position ${position}`}>
              {position}
            </Text>
          </Stack>
          <Stack gap="none" isFlexible>
            <Text variant="bodyStrong" numberOfLines={3}>
              {formatPartyName(entry)}
            </Text>
            <Text variant="caption" colour="textSecondary" numberOfLines={1}>
              {entry.email}
            </Text>
            <Text variant="caption" colour="textSecondary">
              {formatDateTime(entry.createdAt, timeZone)}
            </Text>
          </Stack>
        </Row>
        {actions && (
          <Row gap="none">
            <Button
              label="Admit"
              accessibilityLabel={`Admit ${entry.name}`}
              variant="tinted"
              size="small"
              isDisabled={actions.isDisabled}
              onPress={actions.onAdmit}
            />
            <IconButton
              icon={X}
              variant="plain"
              label={`Remove ${entry.name}`}
              isDisabled={actions.isDisabled}
              onPress={actions.onRemove}
            />
          </Row>
        )}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({colours, radii, spacing}) => ({
  card: {
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.row,
  },
  details: {flexGrow: 1, flexBasis: 0},
  fullWidthDetails: {flexBasis: '100%'},
  position: {
    minWidth: spacing.xxl,
    minHeight: spacing.xxl,
    borderRadius: radii.full,
    backgroundColor: colours.brandTint,
  },
}));
