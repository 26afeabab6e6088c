import {MAX_CATEGORY_COUNT} from '@foyer/domain/categories';
import {
  previewImport,
  type ColumnMapping,
  type ImportPreview,
} from '@foyer/domain/csv';
import {formatCount} from '@foyer/domain/model';
import {getErrorMessage, isTransientError} from '@foyer/domain/refusals';
import {useMemo, useState} from 'react';
import {createRequestId} from '../../../api/requests';
import {
  Button,
  Card,
  Checkbox,
  Notice,
  ResourceView,
  Screen,
} from '../../../components';
import {getResourceData} from '../../../hooks/resource';
import {useOperation} from '../../../hooks/useOperation';
import {
  buildImportOutcome,
  convertToInputRow,
  EMPTY_IMPORT_RESULT,
  type ImportOutcome,
} from './importOutcome';
import type {CsvFile} from './PickStep';
import {PreviewList} from './PreviewList';
import {useImportTarget} from './useImportTarget';

const MAX_LISTED_CATEGORY_COUNT = 12;

type Props = {
  eventId: string;
  file: CsvFile;
  mapping: ColumnMapping;
  onImported: (outcome: ImportOutcome) => void;
};

export function PreviewStep({eventId, file, mapping, onImported}: Props) {
  const resource = useImportTarget(eventId);
  const target = getResourceData(resource);
  const {run: importGuests, isPending} = useOperation('importGuests');
  const [requestId] = useState(createRequestId);
  const [isCategoryCreationChecked, setIsCategoryCreationChecked] =
    useState(true);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // Once submitted, the rows reach the live guest list and would be previewed as their own duplicates.
  const [submittedPreview, setSubmittedPreview] =
    useState<ImportPreview | null>(null);
  const preview = useMemo(
    () =>
      submittedPreview ??
      (target && previewImport(file.table, mapping, target)),
    [submittedPreview, target, file, mapping],
  );

  const {
    readyRows = [],
    skippedRows = [],
    newCategoryNames = [],
  } = preview ?? {};
  const hasCategoryRoom =
    new Set([
      ...(target?.categories ?? []).map(({name}) => name),
      ...newCategoryNames,
    ]).size <= MAX_CATEGORY_COUNT;
  const createCategories =
    isCategoryCreationChecked && hasCategoryRoom && newCategoryNames.length > 0;

  async function submitImport(confirmedPreview: ImportPreview) {
    setSubmittedPreview(confirmedPreview);
    setErrorMessage(null);
    try {
      const rows = readyRows.map(convertToInputRow);
      const result =
        rows.length === 0
          ? EMPTY_IMPORT_RESULT
          : await importGuests({eventId, requestId, rows, createCategories});
      onImported(
        buildImportOutcome(confirmedPreview, result, createCategories),
      );
    } catch (error) {
      setErrorMessage(
        getErrorMessage(error) +
          (isTransientError(error) ? ' Nobody will be added twice.' : ''),
      );
    }
  }

  const categoryList =
    newCategoryNames.slice(0, MAX_LISTED_CATEGORY_COUNT).join(', ') +
    (newCategoryNames.length > MAX_LISTED_CATEGORY_COUNT ? '…' : '');
  const categoryControl = newCategoryNames.length > 0 && (
    <Card tone="brand">
      <Checkbox
        label={`Create ${formatCount(newCategoryNames.length, 'new category', 'new categories')}`}
        description={
          hasCategoryRoom
            ? categoryList
            : `An event can have ${MAX_CATEGORY_COUNT}, so these guests will have no category.`
        }
        value={createCategories}
        isDisabled={!hasCategoryRoom || isPending}
        onChange={setIsCategoryCreationChecked}
      />
    </Card>
  );
  const hasFixes = skippedRows.some(row => row.recoverableRow);
  const emptyLabel = hasFixes ? 'Review skipped rows' : 'Nothing to import';
  const footer = preview && (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        label={
          readyRows.length > 0
            ? `Import ${formatCount(readyRows.length, 'guest')}`
            : emptyLabel
        }
        isLoading={isPending}
        isDisabled={readyRows.length === 0 && !hasFixes}
        onPress={() => submitImport(preview)}
      />
    </>
  );

  return (
    <Screen
      layout="fixed"
      title="Import CSV"
      subtitle={file.name}
      footer={footer}>
      <ResourceView resource={resource}>
        {() =>
          preview && (
            <PreviewList preview={preview} categoryControl={categoryControl} />
          )
        }
      </ResourceView>
    </Screen>
  );
}
