import {formatPartyOwner, type ImportRow} from '@foyer/domain/csv';
import {formatCount} from '@foyer/domain/model';
import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {
  Button,
  ButtonRow,
  Card,
  EmptyState,
  Screen,
  Stack,
  Text,
} from '../../../components';
import {CountTiles} from './CountTiles';
import type {ImportOutcome, UnimportedRow} from './importOutcome';
import {LimitNotices} from './LimitNotices';
import {PartyPicker} from './PartyPicker';
import {RowCard} from './RowCard';
import {useRowRecovery} from './useRowRecovery';

type Props = {
  eventId: string;
  fileName: string;
  outcome: ImportOutcome;
  onDone: () => void;
};

export function SummaryStep({eventId, fileName, outcome, onDone}: Props) {
  const {addedCount, createdCategoryCount, skippedRows} = outcome;
  const {
    resultsByRowNumber,
    pendingRowNumbers,
    addToParties,
    addWithoutContact,
  } = useRowRecovery(eventId, outcome.createCategories);
  const [rowNeedingParty, setRowNeedingParty] = useState<ImportRow | null>(
    null,
  );
  const remainingRows = skippedRows.filter(
    ({rowNumber}) => !resultsByRowNumber.get(rowNumber)?.isAdded,
  );
  const recoverableRows = remainingRows.flatMap(
    row => row.recoverableRow ?? [],
  );
  const partyAdditions = remainingRows.flatMap(
    ({recoverableRow: row, suggestedParty: party}) =>
      row && party ? [{row, party}] : [],
  );
  const buttonProps = {
    variant: 'tinted',
    size: 'small',
    isDisabled: pendingRowNumbers.size > 0,
  } as const;

  function renderRow({
    item: {rowNumber, name, reason, recoverableRow: row, suggestedParty: party},
  }: {
    item: UnimportedRow;
  }) {
    const {isAdded = false, message = reason} =
      resultsByRowNumber.get(rowNumber) ?? {};
    return (
      <RowCard
        rowNumber={rowNumber}
        name={name}
        description={pendingRowNumbers.has(rowNumber) ? 'Adding…' : message}
        isAccepted={isAdded}>
        {row && !isAdded && (
          <ButtonRow
            buttons={[
              party
                ? {
                    ...buttonProps,
                    label: `Add to ${formatPartyOwner(party.name)}`,
                    onPress: () => addToParties([{row, party}]),
                  }
                : {
                    ...buttonProps,
                    label: 'Add to a party…',
                    onPress: () => setRowNeedingParty(row),
                  },
              {
                ...buttonProps,
                variant: 'neutral',
                label: row.phone
                  ? 'Add without an email'
                  : 'Add without contact details',
                onPress: () => addWithoutContact([row]),
              },
            ]}
          />
        )}
      </RowCard>
    );
  }

  const heading =
    addedCount > 0
      ? `${formatCount(addedCount, 'guest')} added`
      : 'Skipped rows';
  const categoryNote =
    createdCategoryCount > 0
      ? `${formatCount(createdCategoryCount, 'category', 'categories')} created. `
      : '';
  const description = `${categoryNote}Nobody has been emailed.`;
  const header = (
    <Stack>
      <Stack gap="none">
        <Text variant="title" role="heading">
          {heading}
        </Text>
        <Text variant="small" colour="textSecondary">
          {description}
        </Text>
      </Stack>
      <CountTiles
        accepted={{
          count: addedCount + skippedRows.length - remainingRows.length,
          label: 'on the list',
        }}
        skipped={{count: remainingRows.length, label: 'skipped'}}
      />
      <LimitNotices skippedRows={skippedRows} />
      {recoverableRows.length > 1 && (
        <Card>
          <Text variant="label">
            {recoverableRows.length} people have no email of their own
          </Text>
          <ButtonRow
            buttons={[
              partyAdditions.length > 1 && {
                ...buttonProps,
                label: `Add ${partyAdditions.length} to their parties`,
                onPress: () => addToParties(partyAdditions),
              },
              {
                ...buttonProps,
                variant: 'neutral',
                label: `Add ${recoverableRows.length} without contact details`,
                onPress: () => addWithoutContact(recoverableRows),
              },
            ]}
          />
        </Card>
      )}
    </Stack>
  );

  return (
    <Screen
      layout="fixed"
      title="Import CSV"
      subtitle={fileName}
      footer={<Button label="Done" onPress={onDone} />}>
      {skippedRows.length === 0 ? (
        <EmptyState
          illustration="success"
          title={heading}
          message={description}
        />
      ) : (
        <FlashList
          data={skippedRows}
          keyExtractor={row => String(row.rowNumber)}
          renderItem={renderRow}
          showsVerticalScrollIndicator={false}
          ListHeaderComponent={header}
        />
      )}
      {rowNeedingParty && (
        <PartyPicker
          eventId={eventId}
          personName={rowNeedingParty.name}
          onClose={() => setRowNeedingParty(null)}
          onSelect={party => {
            setRowNeedingParty(null);
            addToParties([{row: rowNeedingParty, party}]);
          }}
        />
      )}
    </Screen>
  );
}
