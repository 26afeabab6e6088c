import {
  EXPORT_FIELD_LABELS,
  getExportFields,
  getQuestionColumnLabel,
  XLSX_MIME_TYPE,
} from '@foyer/domain/export';
import {formatCount, paths} from '@foyer/domain/model';
import {getErrorMessage} from '@foyer/domain/refusals';
import {formatTimeZone} from '@foyer/domain/time';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {
  Button,
  EmptyState,
  ListRow,
  Notice,
  OfflineNotice,
  ResourceView,
  Screen,
} from '../../../components';
import {combineResources, getResourceData} from '../../../hooks/resource';
import {useEvent} from '../../../hooks/useEvent';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useOperation} from '../../../hooks/useOperation';
import {useDocument} from '../../../hooks/useSubscription';
import type {ScreenProps} from '../../../navigation/routes';
import {useDevice} from '../../../services';
import {ColumnGroup} from './ColumnGroup';

// The file is often forwarded to a venue or caterer, so the private note is opt-in.
const INITIALLY_EXCLUDED_KEYS = [
  'note',
  'source',
  'createdAt',
  'ticketIssuedAt',
  'checkedInBy',
  'arrivedCount',
];

export function ExportScreen({route, navigation}: ScreenProps<'Export'>) {
  const {eventId} = route.params;
  const resource = combineResources({
    event: useEvent(eventId),
    counters: useDocument(paths.counters(eventId)),
  });
  const {sharing} = useDevice();
  const isOnline = useIsOnline();
  const {run: exportGuests, isPending} = useOperation('exportGuests');
  const [excludedKeys, setExcludedKeys] = useState<ReadonlySet<string>>(
    new Set(INITIALLY_EXCLUDED_KEYS),
  );
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const data = getResourceData(resource);
  const guestCount = data?.counters?.guestCount ?? 0;
  const fieldColumns = (data ? getExportFields(data.event) : []).map(field => ({
    key: field,
    label: EXPORT_FIELD_LABELS[field],
  }));
  const questionColumns = (data?.event.questions ?? []).map(question => ({
    key: `question:${question.id}`,
    questionId: question.id,
    label: getQuestionColumnLabel(question),
  }));
  const fields = fieldColumns
    .map(({key}) => key)
    .filter(key => !excludedKeys.has(key));
  const questionIds = questionColumns
    .filter(({key}) => !excludedKeys.has(key))
    .map(({questionId}) => questionId);
  const columnCount = fields.length + questionIds.length;

  async function shareWorkbook() {
    setErrorMessage(null);
    try {
      const {fileName, base64} = await exportGuests({
        eventId,
        fields,
        questionIds,
      });
      await sharing.shareFile({
        name: fileName,
        mimeType: XLSX_MIME_TYPE,
        content: {base64},
      });
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  const footer = guestCount > 0 && (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        label={
          columnCount === 0
            ? 'Choose at least one column'
            : `Export ${formatCount(guestCount, 'guest')}`
        }
        icon={Share}
        isLoading={isPending}
        isDisabled={columnCount === 0}
        onPress={shareWorkbook}
      />
    </>
  );

  return (
    <Screen title="Export" subtitle={data?.event.title} footer={footer}>
      <ResourceView resource={resource}>
        {({event}) =>
          guestCount === 0 ? (
            <EmptyState
              illustration="files"
              title="Nothing to export yet"
              message="Once you have guests, you can take the list to Excel."
              action={{
                label: 'Go to guests',
                onPress: () => navigation.popTo('Guests', {eventId}),
              }}
            />
          ) : (
            <>
              {!isOnline && (
                <OfflineNotice message="You’re offline. Exporting needs a connection." />
              )}
              <ListRow
                icon={FileSpreadsheet}
                title="Excel workbook (.xlsx)"
                subtitle={`${formatCount(guestCount, 'row')} · ${formatCount(columnCount, 'column')} · ${formatTimeZone(event.timeZone)}`}
              />
              <ColumnGroup
                title="Columns"
                columns={fieldColumns}
                excludedKeys={excludedKeys}
                onChange={setExcludedKeys}
              />
              {questionColumns.length > 0 && (
                <ColumnGroup
                  title="Answers"
                  columns={questionColumns}
                  excludedKeys={excludedKeys}
                  onChange={setExcludedKeys}
                />
              )}
            </>
          )
        }
      </ResourceView>
    </Screen>
  );
}
