import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles, Stack, Text} from '../../components';

type Props = {
  body: string;
  isOwn: boolean;
  /** The time and delivery state, below the bubble. */
  status: string;
  hasFailed?: boolean;
  /** A date heading above the bubble. */
  heading?: string | null;
  children?: ReactNode;
};

export function MessageBubble({
  body,
  isOwn,
  status,
  hasFailed,
  heading,
  children,
}: Props) {
  const styles = useStyles();
  return (
    <Stack
      gap="xs"
      align={isOwn ? 'flex-end' : 'flex-start'}
      style={styles.message}>
      {!!heading && (
        <Text
          variant="captionStrong"
          colour="textSecondary"
          style={styles.heading}>
          {heading}
        </Text>
      )}
      <View
        style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
        <Text selectable colour={isOwn ? 'onBrand' : 'text'}>
          {body}
        </Text>
      </View>
      <Text
        variant="caption"
        colour={hasFailed ? 'dangerText' : 'textSecondary'}
        align={isOwn ? 'right' : 'left'}
        isTabular>
        {status}
      </Text>
      {children}
    </Stack>
  );
}

const useStyles = createThemedStyles(({colours, radii, spacing}) => ({
  message: {paddingBottom: spacing.md},
  heading: {alignSelf: 'center', paddingVertical: spacing.sm},
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.searchBar,
  },
  ownBubble: {
    backgroundColor: colours.brand,
    borderBottomRightRadius: spacing.xs,
  },
  otherBubble: {
    backgroundColor: colours.surface,
    borderWidth: 1,
    borderColor: colours.border,
    borderBottomLeftRadius: spacing.xs,
  },
}));
