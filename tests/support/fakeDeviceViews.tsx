import {useEffect} from 'react';
import {View} from 'react-native';
import type {
  DateTimePickerProps,
  DocumentViewProps,
  ScannerViewProps,
} from '../../src/device';

export interface FakeViewState {
  /** The props of the mounted scanner. */
  scanner: ScannerViewProps | null;
  /** The props of the mounted PDF view or web view. */
  documentView: DocumentViewProps | null;
  /** Results for the next date and time pickers; `null` cancels. */
  dateTimeResults: (number | null)[];
}

export function createFakeViews(state: FakeViewState) {
  function ScannerView(props: ScannerViewProps) {
    useEffect(() => {
      state.scanner = props;
      return () => {
        state.scanner = null;
      };
    });
    return <View testID="scanner-view" style={props.style} />;
  }

  function DateTimePicker({onConfirm, onCancel}: DateTimePickerProps) {
    useEffect(() => {
      const result = state.dateTimeResults.shift();
      if (result === null) {
        onCancel();
      } else if (result !== undefined) {
        onConfirm(result);
      }
      // One mount consumes one result, whatever the identity of the callbacks.
      // eslint-disable-next-line react-hooks/exhaustive-deps
    }, []);
    return <View testID="date-time-picker" />;
  }

  function createDocumentView(testID: string) {
    return function DocumentView(props: DocumentViewProps) {
      useEffect(() => {
        state.documentView = props;
        return () => {
          state.documentView = null;
        };
      });
      return <View testID={testID} style={props.style} />;
    };
  }

  return {
    ScannerView,
    DateTimePicker,
    PdfView: createDocumentView('pdf-view'),
    WebView: createDocumentView('web-view'),
  };
}
