import {parseLink} from '@foyer/domain/links';
import {getOffsetMs, getTimeFromZonedFields} from '@foyer/domain/time';
import {useState} from 'react';
import {Modal, View} from 'react-native';
import type {
  DateTimePickerProps,
  DocumentViewProps,
  Views,
} from '../../../src/device';

const FORM_STYLE = {
  display: 'grid',
  gap: 12,
  margin: 'auto',
  padding: 24,
  borderRadius: 16,
  background: 'Canvas',
  color: 'CanvasText',
  colorScheme: 'light dark',
  boxShadow: '0 0 0 100vmax #0008',
} as const;

/** Returns ["2027-06-12", "18:00"], the values of the two HTML input types. */
function formatInputValues(time: number, timeZone: string) {
  const text = new Date(time + getOffsetMs(time, timeZone)).toISOString();
  return {date: text.slice(0, 10), time: text.slice(11, 16)};
}

function DateTimePicker(props: DateTimePickerProps) {
  const {mode, title, value, timeZone, onConfirm, onCancel} = props;
  const [values, setValues] = useState(formatInputValues(value, timeZone));

  function confirmValue() {
    const [year = 0, month = 0, day = 0] = values.date.split('-').map(Number);
    const [hour = 0, minute = 0] = values.time.split(':').map(Number);
    const fields = {year, month, day, hour, minute};
    onConfirm(getTimeFromZonedFields(fields, timeZone));
  }

  return (
    <Modal transparent onRequestClose={onCancel}>
      <form style={FORM_STYLE} action={confirmValue}>
        <strong>{title}</strong>
        <input
          type={mode}
          aria-label={title}
          required
          value={values[mode]}
          onChange={event => setValues({...values, [mode]: event.target.value})}
        />
        <button type="submit">Done</button>
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
      </form>
    </Modal>
  );
}

const FRAME_STYLE = {flex: 1, border: 0};
const LINK_STYLE = {margin: 'auto', padding: 24};

function DocumentView({url, onLoad, style}: DocumentViewProps) {
  return (
    <View style={style}>
      <iframe title="File" src={url} onLoad={onLoad} style={FRAME_STYLE} />
    </View>
  );
}

/** Foyer's pages send `frame-ancestors 'none'`, which blocks an iframe but not a phone's web view. */
function PageLink({url}: DocumentViewProps) {
  return (
    <a href={url} target="_blank" rel="noreferrer" style={LINK_STYLE}>
      A phone shows this page here. Open it in a new tab.
    </a>
  );
}

function WebView(props: DocumentViewProps) {
  return parseLink(props.url) ? (
    <PageLink {...props} />
  ) : (
    <DocumentView {...props} />
  );
}

export const views: Views = {
  DateTimePicker,
  PdfView: DocumentView,
  WebView,
  canWebViewDisplay: mimeType => mimeType.startsWith('image/'),
};
