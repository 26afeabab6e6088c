import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {ScrollView, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {createThemedStyles, durationsMs} from '../theme';
import {Backdrop} from './Backdrop';
import {Button} from './Button';
import {Overlay} from './OverlayHost';
import {Stack} from './Stack';
import {Text} from './Text';

type ConfirmOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
};

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) {
    throw new Error('useConfirm must be called inside UiProvider.');
  }
  return confirm;
}

export function ConfirmProvider({children}: {children: ReactNode}) {
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(undefined);

  const confirm = useCallback<Confirm>(nextOptions => {
    // A dialog that is replaced counts as cancelled.
    resolveRef.current?.(false);
    setOptions(nextOptions);
    return new Promise(resolve => {
      resolveRef.current = resolve;
    });
  }, []);

  function closeDialog(isConfirmed: boolean) {
    setOptions(null);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {options && (
        <Overlay>
          <ConfirmDialog {...options} onClose={closeDialog} />
        </Overlay>
      )}
    </ConfirmContext>
  );
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onClose,
}: ConfirmOptions & {onClose: (isConfirmed: boolean) => void}) {
  const styles = useStyles();
  const cancelDialog = () => onClose(false);
  return (
    <View style={styles.container}>
      <Backdrop onDismiss={cancelDialog} />
      <Animated.View
        role="alertdialog"
        aria-label={title}
        entering={FadeIn.duration(durationsMs.short)}
        onAccessibilityEscape={cancelDialog}
        style={styles.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.text}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {!!message && <Text colour="textSecondary">{message}</Text>}
        </ScrollView>
        <Stack gap="sm">
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onClose(true)}
          />
          <Button
            label={cancelLabel}
            variant="neutral"
            onPress={cancelDialog}
          />
        </Stack>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({colours, radii, shadows, spacing}) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '85%',
    gap: spacing.gutter,
    padding: spacing.gutter,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.sheet,
    backgroundColor: colours.surface,
    boxShadow: shadows.floating,
  },
  text: {gap: spacing.sm},
}));
