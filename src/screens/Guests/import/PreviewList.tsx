import type {ImportPreview, ImportRow, SkippedRow} from '@foyer/domain/csv';
import {formatPartyName} from '@foyer/domain/model';
import {FlashList} from '@shopify/flash-list';
import {useState, type ReactNode} from 'react';
import {SegmentedControl, Stack, Text} from '../../../components';
import {CountTiles} from './CountTiles';
import {LimitNotices} from './LimitNotices';
import {RowCard} from './RowCard';
import {StepHeading} from './StepHeading';

const TABS = [
  {value: 'readyRows', label: 'Ready'},
  {value: 'skippedRows', label: 'Skipped'},
] as const;

function renderRow({item: row}: {item: ImportRow | SkippedRow}) {
  if ('reason' in row) {
    return (
      <RowCard
        rowNumber={row.rowNumber}
        name={row.name}
        description={row.reason}
        isAccepted={false}
      />
    );
  }
  const companions =
    row.companionNames.length > 0 && `with ${row.companionNames.join(', ')}`;
  const description = [row.email, row.phone, row.category, companions]
    .filter(Boolean)
    .join(' · ');
  return (
    <RowCard
      rowNumber={row.rowNumber}
      name={formatPartyName(row)}
      description={description}
      isAccepted
    />
  );
}

export function PreviewList({
  preview,
  categoryControl,
}: {
  preview: ImportPreview;
  categoryControl: ReactNode;
}) {
  const {readyRows, skippedRows} = preview;
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>(
    skippedRows.length > 0 ? 'skippedRows' : 'readyRows',
  );
  const hasFixes = skippedRows.some(row => row.recoverableRow);
  return (
    <FlashList<ImportRow | SkippedRow>
      data={preview[tab]}
      keyExtractor={row => String(row.rowNumber)}
      renderItem={renderRow}
      showsVerticalScrollIndicator={false}
      ListHeaderComponent={
        <Stack>
          <StepHeading stepNumber={3} title="Check before you import" />
          <CountTiles
            accepted={{count: readyRows.length, label: 'ready to add'}}
            skipped={{count: skippedRows.length, label: 'will be skipped'}}
          />
          <LimitNotices skippedRows={skippedRows} />
          {categoryControl}
          {readyRows.length > 0 && skippedRows.length > 0 && (
            <SegmentedControl options={TABS} value={tab} onChange={setTab} />
          )}
          {hasFixes && tab === 'skippedRows' && (
            <Text variant="small" colour="textSecondary">
              Next, you can still add people who share an email or have no
              contact details.
            </Text>
          )}
        </Stack>
      }
    />
  );
}
