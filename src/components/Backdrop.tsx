import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useEffectEvent, useLayoutEffect} from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
} from 'react-native';
import Animated, {FadeIn, FadeOut} from 'react-native-reanimated';
import {durationsMs, useTheme} from '../theme';

/** Dims the screen under a sheet or dialog. A press or Android's back button calls `onDismiss`. */
export function Backdrop({onDismiss}: {onDismiss: () => void}) {
  const {colours} = useTheme();
  const navigation = useContext(NavigationContext);

  const handleBackPress = useEffectEvent(() => {
    // A sheet left open on a covered screen must not consume the press.
    if (navigation?.isFocused() === false) {
      return false;
    }
    onDismiss();
    return true;
  });

  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <Animated.View
      entering={FadeIn.duration(durationsMs.short)}
      exiting={FadeOut.duration(durationsMs.short)}
      style={[StyleSheet.absoluteFill, {backgroundColor: colours.scrim}]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onDismiss()}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
