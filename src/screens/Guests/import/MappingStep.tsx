import {
  getSampleValues,
  hasNameColumn,
  type ColumnMapping,
  type CsvField,
} from '@foyer/domain/csv';
import {formatCount} from '@foyer/domain/model';
import {useMemo, useState} from 'react';
import {
  Button,
  Chip,
  ListRow,
  Notice,
  OptionSheet,
  Screen,
  Section,
  Text,
} from '../../../components';
import type {CsvFile} from './PickStep';
import {StepHeading} from './StepHeading';

const SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 44;

const FIELD_OPTIONS: {
  value: CsvField | null;
  label: string;
  description?: string;
}[] = [
  {value: null, label: 'Don’t import'},
  {value: 'name', label: 'Full name'},
  {value: 'firstName', label: 'First name'},
  {value: 'middleName', label: 'Middle name'},
  {value: 'lastName', label: 'Last name'},
  {
    value: 'email',
    label: 'Email',
    description: 'With several, the first complete one is used',
  },
  {
    value: 'phone',
    label: 'Phone',
    description: 'With several, a mobile number comes first',
  },
  {value: 'category', label: 'Category'},
  {
    value: 'partySize',
    label: 'Party size',
    description: 'Including the guest. Several columns add up',
  },
  {
    value: 'companion',
    label: 'Plus-ones',
    description: 'Names, a number, or yes and no',
  },
  {value: 'companionLastName', label: 'Plus-one surname'},
  {
    value: 'household',
    label: 'Household',
    description: 'Suggests a party for people without contact details',
  },
  {
    value: 'attendance',
    label: 'Attendance',
    description: 'Rows with a clear no are skipped',
  },
];

type Props = {
  file: CsvFile;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
  onContinue: () => void;
};

export function MappingStep({
  file: {name, table},
  mapping,
  onChange,
  onContinue,
}: Props) {
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const columns = useMemo(
    () =>
      table.headers.map((header, index) => ({
        index,
        title: header.replace(/\s+/g, ' ') || `Column ${index + 1}`,
        samples: [...new Set(getSampleValues(table, index))]
          .slice(0, SAMPLE_COUNT)
          .join(' · ')
          .replace(/\s+/g, ' '),
      })),
    [table],
  );
  const importedColumns = columns.filter(({index}) => mapping[index]);
  const otherColumns = columns.filter(
    ({index, samples}) => !mapping[index] && samples,
  );
  const emptyCount =
    columns.length - importedColumns.length - otherColumns.length;
  const hasName = hasNameColumn(mapping);

  function renderColumn({index, title, samples}: (typeof columns)[number]) {
    const {label = ''} =
      FIELD_OPTIONS.find(({value}) => value === mapping[index]) ?? {};
    return (
      <ListRow
        key={index}
        title={title}
        subtitle={
          samples.length > MAX_SAMPLE_LENGTH
            ? `${samples.slice(0, MAX_SAMPLE_LENGTH)}…`
            : samples || 'Empty'
        }

        trailing={
          mapping[index] ? <Chip label={label} tone="brand" /> : undefined
        }
        onPress={() => setEditedIndex(index)}
      />
    );
  }

  return (
    <Screen
      title="Import CSV"
      subtitle={name}
      footer={
        <Button
          label={hasName ? 'Continue' : 'Choose the name column'}
          isDisabled={!hasName}
          onPress={onContinue}
        />
      }>
      <StepHeading stepNumber={2} title="Match the columns" />
      <Text variant="small" colour="textSecondary">
        {formatCount(table.rows.length, 'row')} below the header in row{' '}
        {table.headerRowNumber}. Tap a column to change what it holds.
      </Text>
      {!mapping.includes('email') && !mapping.includes('phone') && (
        <Notice message="No column holds emails or phone numbers. Choose one, or continue and add these guests without contact details." />
      )}
      {importedColumns.map(renderColumn)}
      {otherColumns.length > 0 && (
        <Section title="Not imported">{otherColumns.map(renderColumn)}</Section>
      )}
      {emptyCount > 0 && (
        <Text variant="small" colour="textSecondary" align="center">
          {formatCount(emptyCount, 'empty column')} not shown
        </Text>
      )}
      {editedIndex !== null && (
        <OptionSheet
          isVisible
          title="What is in this column?"
          subtitle={columns[editedIndex]?.title}
          options={FIELD_OPTIONS}
          selectedValue={mapping[editedIndex] ?? null}
          onClose={() => setEditedIndex(null)}
          onSelect={field =>
            onChange(
              mapping.map((current, index) =>
                index === editedIndex ? field : current,
              ),
            )
          }
        />
      )}
    </Screen>
  );
}
