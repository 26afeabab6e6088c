import {Platform} from 'react-native';
import Pdf from 'react-native-pdf';
import {WebView as NativeWebView} from 'react-native-webview';
import {isOtherWebPage} from '../isOtherWebPage';
import type {DocumentViewProps} from '../views';
import {links} from './system';

const ANDROID_WEB_VIEW_TYPES = /^image\/(jpeg|png|gif|webp)$/;
// WKWebView loads each sheet of a workbook in a frame with a Quick Look URL.
const ALLOWED_ORIGINS = ['http://*', 'https://*', 'x-apple-ql-*'];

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
  // The view has no back button, and on iOS it cannot download.
  function handleNavigation(request: {url: string}): boolean {
    if (!isOtherWebPage(url, request.url)) {
      return true;
    }
    links.openUrl(request.url).catch(onError);
    return false;
  }

  return (
    <NativeWebView
      source={{uri: url}}
      incognito
      originWhitelist={ALLOWED_ORIGINS}
      onShouldStartLoadWithRequest={handleNavigation}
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
