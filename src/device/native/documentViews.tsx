import {Platform} from 'react-native';
import Pdf from 'react-native-pdf';
import {WebView as NativeWebView} from 'react-native-webview';
import type {DocumentViewProps} from '../views';

const ANDROID_WEB_VIEW_TYPES = /^image\/(jpeg|png|gif|webp)$/;

export function PdfView({url, onLoad, onError, style}: DocumentViewProps) {
  return (
    <Pdf
      source={{uri: url}}
      // The library's default skips certificate validation.
      trustAllCerts={false}
      onLoadComplete={() => onLoad?.()}
      onError={cause => onError(new Error(`PDF failed to load: ${cause}`))}
      style={style}
    />
  );
}

export function WebView({
  url,
  onLoad,
  onError,
  displaysErrorPages,
  style,
}: DocumentViewProps) {
  return (
    <NativeWebView
      source={{uri: url}}
      incognito
      onLoad={() => onLoad?.()}
      onError={({nativeEvent}) => onError(new Error(nativeEvent.description))}
      onHttpError={({nativeEvent}) => {
        if (!displaysErrorPages) {
          onError(new Error(`HTTP status ${nativeEvent.statusCode}`));
        }
      }}
      containerStyle={style}
    />
  );
}

/** WKWebView renders Office documents and every image type. */
export function canWebViewDisplay(mimeType: string): boolean {
  return Platform.OS === 'ios' || ANDROID_WEB_VIEW_TYPES.test(mimeType);
}
