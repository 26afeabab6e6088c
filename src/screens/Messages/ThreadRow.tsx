import type {MessageThread} from '@foyer/domain/model';
import {formatShortTimestamp} from '@foyer/domain/time';
import {View} from 'react-native';
import {
  Avatar,
  Badge,
  createThemedStyles,
  Card,
  Row,
  Stack,
  Text,
} from '../../components';

type Props = {
  thread: MessageThread;
  guestName: string;
  colour: string | null;
  timeZone: string;
  now: number;
  onPress: () => void;
};

export function ThreadRow({
  thread,
  guestName,
  colour,
  timeZone,
  now,
  onPress,
}: Props) {
  const styles = useStyles();
  const {hostUnread, lastSenderRole, lastMessagePreview, lastMessageAt} =
    thread;
  const preview =
    lastSenderRole === 'host'
      ? `You: ${lastMessagePreview}`
      : lastMessagePreview;
  const isUnread = hostUnread > 0;
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row>
        <Avatar name={guestName} colour={colour} />
        <Stack gap="none" isFlexible>
          <Row gap="sm">
            <Text variant="bodyStrong" numberOfLines={1} style={styles.text}>
              {guestName}
            </Text>
            <Text
              variant="caption"
              colour="textSecondary"
              isTabular
              maxFontSizeMultiplier={1.3}>
              {formatShortTimestamp(lastMessageAt, timeZone, now)}
            </Text>
          </Row>
          <Row gap="sm">
            <Text
              variant={isUnread ? 'label' : 'small'}
              colour={isUnread ? 'text' : 'textSecondary'}
              numberOfLines={1}
              style={styles.text}>
              {preview}
            </Text>
            {isUnread && (
              <View role="img" aria-label={`${hostUnread} unread`}>
                <Badge count={hostUnread} />
              </View>
            )}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({radii, spacing}) => ({
  card: {
    marginBottom: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
  },
  text: {flex: 1},
}));
