import type {Event} from '@foyer/domain/model';
import {useState} from 'react';
import {
  Button,
  Card,
  createThemedStyles,
  QrCode,
  Row,
  Stack,
  Text,
  Touchable,
  useIsCompact,
} from '../../../components';
import {formatPlacesTaken} from '../formatPlacesTaken';
import type {GuestCounts} from '../guestCounts';
import {RegistrationQrSheet} from './RegistrationQrSheet';
import {useRegistrationLink} from './useRegistrationLink';

const QR_SIZE = 76;

function getRegistrationTitle(
  {registrationOpen, capacity, waitlistEnabled}: Event,
  headcount: number,
): string {
  if (!registrationOpen) {
    return 'Registration is closed';
  }
  if (capacity !== null && headcount >= capacity) {
    return waitlistEnabled ? 'Full, waitlist open' : 'Event is full';
  }
  return 'Registration is open';
}

export function RegistrationCard({
  event,
  counters,
}: {
  event: Event;
  counters: GuestCounts | null;
}) {
  const styles = useStyles();
  const {url, shareLink, copyLink} = useRegistrationLink(event);
  const [isQrVisible, setIsQrVisible] = useState(false);
  const isCompact = useIsCompact();
  const actions = (
    <Row
      canWrap
      justify={isCompact ? 'space-around' : undefined}
      style={styles.actions}>
      <Button label="Share" variant="text" size="small" onPress={shareLink} />
      <Button
        label="Copy link"
        variant="text"
        size="small"
        onPress={copyLink}
      />
      <Button
        label="Save QR"
        variant="text"
        size="small"
        onPress={() => setIsQrVisible(true)}
      />
    </Row>
  );

  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Touchable
          aria-label="Enlarge QR code"
          onPress={() => setIsQrVisible(true)}
          style={styles.qr}>
          <QrCode value={url} size={QR_SIZE} label="Registration QR code" />
        </Touchable>
        <Stack
          gap="none"
          isFlexible
          style={[styles.text, isCompact && styles.compactText]}>
          <Text variant="bodyStrong">
            {getRegistrationTitle(event, counters?.headcount ?? 0)}
          </Text>
          {counters && event.capacity !== null && (
            <Text variant="small" isTabular>
              {formatPlacesTaken(counters.headcount, event.capacity)}
              {!!counters.waitlistCount &&
                ` · ${counters.waitlistCount} waiting`}
            </Text>
          )}
          <Text
            variant="small"
            colour="textSecondary"
            numberOfLines={1}
            ellipsizeMode="middle">
            {url.replace(/^https?:\/\//, '')}
          </Text>
          {!isCompact && actions}
        </Stack>
      </Row>
      {isCompact && actions}
      {isQrVisible && (
        <RegistrationQrSheet
          event={event}
          onClose={() => setIsQrVisible(false)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({radii, spacing}) => ({
  card: {gap: 0, paddingHorizontal: spacing.sm, paddingVertical: 0},
  qr: {
    marginVertical: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.chip,
  },
  text: {paddingTop: spacing.md},
  compactText: {paddingBottom: spacing.md},
  actions: {
    rowGap: 0,
    columnGap: spacing.xs,
    marginTop: -spacing.xs,
    marginLeft: -spacing.xs,
  },
}));
