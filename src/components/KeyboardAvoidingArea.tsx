import {useSyncExternalStore} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  View,
  type ViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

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

function subscribeToKeyboard(listener: () => void) {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/**
 * Edge-to-edge Android does not resize the window, and sends no event to a view that mounts
 * while the keyboard is open. This reads the current height, which excludes the bottom inset.
 */
function AndroidKeyboardPaddedView({style, ...viewProps}: ViewProps) {
  const paddingBottom = useSyncExternalStore(
    subscribeToKeyboard,
    () => Keyboard.metrics()?.height ?? 0,
  );
  return <View {...viewProps} style={[style, {paddingBottom}]} />;
}

/** A full-window view whose content stays above the keyboard. */
export const KeyboardAvoidingArea =
  Platform.OS === 'android' ? AndroidKeyboardPaddedView : KeyboardPaddedView;
