import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../theme';

/** Scrolls when large text or the keyboard would push its buttons off the screen. */
export function ScreenFooter({children}: {children: ReactNode}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, {paddingBottom: insets.bottom}]}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
        scrollsToTop={false}
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({colours, spacing}) => ({
  footer: {
    maxHeight: '65%',
    borderTopWidth: 1,
    borderTopColor: colours.border,
    backgroundColor: colours.surface,
  },
  content: {paddingVertical: spacing.md},
}));
