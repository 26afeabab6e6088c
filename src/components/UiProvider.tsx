import type {ReactNode} from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ThemeProvider} from '../theme';
import {ConfirmProvider} from './ConfirmDialog';
import {OverlayHost} from './OverlayHost';
import {ToastHost} from './Toast';

/** Provides the safe area and the theme, and draws dialogs and then toasts above every screen and sheet. */
export function UiProvider({children}: {children: ReactNode}) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider>
        <OverlayHost>
          <ConfirmProvider>{children}</ConfirmProvider>
        </OverlayHost>
        <ToastHost />
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
