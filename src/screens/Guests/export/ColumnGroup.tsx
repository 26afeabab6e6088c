import {Button, Card, Checkbox, Section, Stack} from '../../../components';

type Props = {
  title: string;
  columns: readonly {key: string; label: string}[];
  excludedKeys: ReadonlySet<string>;
  onChange: (excludedKeys: ReadonlySet<string>) => void;
};

export function ColumnGroup({title, columns, excludedKeys, onChange}: Props) {
  const allKeys = columns.map(({key}) => key);
  const isAllIncluded = allKeys.every(key => !excludedKeys.has(key));
  const toggleLabel = isAllIncluded ? 'Clear all' : 'Select all';

  function setIncluded(keys: string[], isIncluded: boolean) {
    const otherKeys = [...excludedKeys].filter(key => !keys.includes(key));
    onChange(new Set(isIncluded ? otherKeys : [...otherKeys, ...keys]));
  }

  return (
    <Section
      title={title}
      action={
        <Button
          label={toggleLabel}
          accessibilityLabel={`${toggleLabel} ${title.toLowerCase()}`}
          variant="text"
          size="small"
          onPress={() => setIncluded(allKeys, !isAllIncluded)}
        />
      }>
      <Card>
        <Stack gap="none">
          {columns.map(({key, label}) => (
            <Checkbox
              key={key}
              label={label}
              value={!excludedKeys.has(key)}
              onChange={isIncluded => setIncluded([key], isIncluded)}
            />
          ))}
        </Stack>
      </Card>
    </Section>
  );
}
