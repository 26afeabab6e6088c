import type {Guest, SeatingRule} from '@foyer/domain/model';
import {createSeatingRule} from '@foyer/domain/seating';
import {useState} from 'react';
import {
  Button,
  SegmentedControl,
  SelectField,
  Sheet,
} from '../../../components';
import {GuestPickerSheet} from '../sheets/GuestPickerSheet';
import {RULE_TYPE_LABELS} from './ruleLabels';

const TYPE_OPTIONS = (['together', 'apart'] as const).map(value => ({
  value,
  label: RULE_TYPE_LABELS[value],
}));
const FIELD_LABELS = {first: 'First guest', second: 'Second guest'};
type FieldName = keyof typeof FIELD_LABELS;

type Props = {
  guests: Guest[];
  getGuestColour: (guest: Guest) => string | null;
  /** Resolves to whether the rule was saved. */
  onSave: (rule: SeatingRule) => Promise<boolean>;
  onClose: () => void;
};

export function AddRuleSheet({guests, getGuestColour, onSave, onClose}: Props) {
  const [type, setType] = useState<SeatingRule['type']>('together');
  const [pair, setPair] = useState<Partial<Record<FieldName, Guest>>>({});
  const [openField, setOpenField] = useState<FieldName | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const rule =
    pair.first &&
    pair.second &&
    createSeatingRule(type, pair.first.id, pair.second.id);

  async function saveRule() {
    setIsSaving(true);
    if (rule && (await onSave(rule))) {
      onClose();
    }
    setIsSaving(false);
  }

  return (
    <Sheet
      isVisible
      title="New rule"
      subtitle={
        type === 'together'
          ? 'They’ll share a table.'
          : 'They’ll never share a table.'
      }
      onClose={onClose}
      footer={
        <Button
          label="Save rule"
          isDisabled={!rule}
          isLoading={isSaving}
          onPress={saveRule}
        />
      }>
      <SegmentedControl
        options={TYPE_OPTIONS}
        value={type}
        onChange={setType}
      />
      {(['first', 'second'] as const).map(field => (
        <SelectField
          key={field}
          label={FIELD_LABELS[field]}
          value={pair[field]?.name ?? 'Choose a guest'}
          onPress={() => setOpenField(field)}
        />
      ))}
      {openField && (
        <GuestPickerSheet
          title={FIELD_LABELS[openField]}
          guests={guests.filter(
            ({id}) =>
              id !== pair[openField === 'first' ? 'second' : 'first']?.id,
          )}
          getGuestColour={getGuestColour}
          onSelect={guest => setPair({...pair, [openField]: guest})}
          onClose={() => setOpenField(null)}
        />
      )}
    </Sheet>
  );
}
