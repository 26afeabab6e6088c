import {View} from 'react-native';
import {createThemedStyles} from '../theme';
import {Text} from './Text';

const MAX_DISPLAYED_COUNT = 99;

/** An unread count. Renders nothing for 0. */
export function Badge({count}: {count: number}) {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <Text
        variant="captionStrong"
        colour="onDark"
        maxFontSizeMultiplier={1.3}
        isTabular>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({colours, radii, sizes, spacing}) => ({
  badge: {
    minWidth: sizes.icon,
    minHeight: sizes.icon,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.refused,
  },
}));
