import {
  KeyboardAvoidingView,
  Platform,
  View,
  type ViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useKeyboardHeight} from './keyboardState';

/** The negative offset lets the keyboard cover the bottom inset that the content already has. */
function KeyboardPaddedView(props: ViewProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      {...props}
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
    />
  );
}

/**
 * Edge-to-edge Android does not resize the window, and sends no event to a view that mounts
 * while the keyboard is open. This reads the current height, which excludes the bottom inset.
 */
function AndroidKeyboardPaddedView({style, ...viewProps}: ViewProps) {
  const paddingBottom = useKeyboardHeight();
  return <View {...viewProps} style={[style, {paddingBottom}]} />;
}

/** A full-window view whose content stays above the keyboard. */
export const KeyboardAvoidingArea =
  Platform.OS === 'android' ? AndroidKeyboardPaddedView : KeyboardPaddedView;
