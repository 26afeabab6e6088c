import type {GuestStatus} from '@foyer/domain/guestView';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles, Stack, Text, useTheme} from '../../../components';
import {STATUS_APPEARANCES} from './StatusChip';

/** Takes the QR code's position on a card that has no ticket. */
export function TicketStatus({
  status,
  children,
}: {
  status: GuestStatus;
  children?: ReactNode;
}) {
  const {tones, sizes} = useTheme();
  const styles = useStyles();
  const {icon: Glyph, tone} = STATUS_APPEARANCES[status.state];
  return (
    <Stack gap="sm" align="center" style={styles.container}>
      <View
        aria-hidden
        style={[styles.badge, {backgroundColor: tones[tone].tint}]}>
        <Glyph color={tones[tone].text} size={sizes.iconLarge} />
      </View>
      <Text variant="heading" align="center" aria-live="polite">
        {status.title}
      </Text>
      <Text variant="small" colour="textSecondary" align="center">
        {status.message}
      </Text>
      {children}
    </Stack>
  );
}

const useStyles = createThemedStyles(({radii, spacing}) => ({
  container: {paddingVertical: spacing.sm},
  badge: {padding: spacing.lg, borderRadius: radii.full},
}));
