import {KeyboardAvoidingView, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/**
 * A full-window view that shrinks above the keyboard. Edge-to-edge Android does
 * not resize the window, so both platforms use padding. The negative offset
 * lets the keyboard cover the bottom inset that the content already has.
 */
export function KeyboardAvoidingArea(props: ViewProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      {...props}
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
    />
  );
}
