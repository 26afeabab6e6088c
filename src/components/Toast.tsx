import {getErrorMessage} from '@foyer/domain/refusals';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {createThemedStyles, useTheme} from '../theme';
import {Button} from './Button';
import {TONE_ICONS, type Action} from './Notice';
import {Text} from './Text';

const DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

type ToastContent = {
  tone: 'success' | 'danger' | 'info';
  message: string;
  action?: Action;
};

function showToast(content: ToastContent) {
  const isLong = content.tone === 'danger' || content.action !== undefined;
  Toast.show({
    type: 'card',
    props: content,
    visibilityTime: isLong ? LONG_DURATION_MS : DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}

const toast = {
  showSuccess: (message: string, action?: Action) =>
    showToast({tone: 'success', message, action}),
  showInfo: (message: string, action?: Action) =>
    showToast({tone: 'info', message, action}),
  /** A string is shown as it is; any other `error` is shown through `getErrorMessage`. */
  showError: (error: unknown, action?: Action) =>
    showToast({
      tone: 'danger',
      message: typeof error === 'string' ? error : getErrorMessage(error),
      action,
    }),
};

/** The returned object and its functions are stable between renders. */
export function useToast() {
  return toast;
}

function ToastCard({
  props: {tone, message, action},
  isVisible,
  hide,
}: ToastConfigParams<ToastContent>) {
  const {tones, sizes} = useTheme();
  const styles = useStyles();
  const Glyph = TONE_ICONS[tone];
  return (
    <View
      aria-hidden={!isVisible}
      style={[styles.card, !(isVisible && action) && styles.inert]}>
      <View style={[styles.accentBar, {backgroundColor: tones[tone].text}]} />
      <Glyph color={tones[tone].text} size={sizes.icon} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
      {action && isVisible && (
        <Button
          label={action.label}
          variant="text"
          size="small"
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

// The library renders its default `success` type until the first toast is shown.
const TOAST_CONFIG: ToastConfig = {
  card: params => <ToastCard {...params} />,
  success: () => null,
};

export function ToastHost() {
  const {sizes} = useTheme();
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + sizes.header} />;
}

const useStyles = createThemedStyles(
  ({colours, radii, shadows, sizes, spacing}) => ({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      width: '90%',
      maxWidth: sizes.maxContentWidth,
      minHeight: sizes.button,
      paddingLeft: spacing.sm,
      paddingRight: spacing.lg,
      borderRadius: radii.button,
      backgroundColor: colours.surfaceRaised,
      boxShadow: shadows.floating,
    },
    // A toast without an action lets touches reach the controls under it.
    inert: {pointerEvents: 'none'},
    accentBar: {
      alignSelf: 'stretch',
      width: spacing.xs,
      marginVertical: spacing.sm,
      borderRadius: radii.full,
    },
    message: {flex: 1, paddingVertical: spacing.md},
  }),
);
