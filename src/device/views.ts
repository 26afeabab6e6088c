import type {ComponentType} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export interface DateTimePickerProps {
  /** `date` keeps the time of day of `value`, and `time` keeps its date. */
  mode: 'date' | 'time';
  title: string;
  /** Epoch milliseconds, as is the argument of `onConfirm`. */
  value: number;
  /** The IANA time zone in which `value` is displayed and edited. */
  timeZone: string;
  onConfirm: (value: number) => void;
  onCancel: () => void;
}

export interface DocumentViewProps {
  url: string;
  onLoad?: () => void;
  /** Called for a network error, an HTTP error or unreadable content. */
  onError: (error: Error) => void;
  /** Displays the body of an HTTP error instead of calling `onError`. */
  displaysErrorPages?: boolean;
  style?: StyleProp<ViewStyle>;
}

export interface Views {
  /** A modal that is open while mounted; unmount it in both callbacks. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  PdfView: ComponentType<DocumentViewProps>;
  /** A link to another page opens in the browser. */
  WebView: ComponentType<DocumentViewProps>;
  /** Android's web view displays images but no Office documents. */
  canWebViewDisplay(mimeType: string): boolean;
}
