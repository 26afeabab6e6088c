import {canReceiveNotifications} from '@foyer/domain/admission';
import {selectAudience, type Audience} from '@foyer/domain/messages';
import {formatCount, type Guest} from '@foyer/domain/model';
import {useState} from 'react';
import {OptionSheet, SelectField} from '../../components';
import type {Roster} from '../../hooks/useRoster';

type Props = {
  roster: Roster;
  audience: Audience;
  onChange: (audience: Audience) => void;
};

function formatReach(guests: Guest[]): string {
  const reachableCount = guests.filter(canReceiveNotifications).length;
  const unreachableCount = guests.length - reachableCount;
  const reach = `Reaches ${formatCount(reachableCount, 'guest')}`;
  return unreachableCount === 0
    ? reach
    : `${reach} · ${unreachableCount} more without email`;
}

function getAudienceKey(audience: Audience): string {
  return audience.type === 'category' ? audience.categoryId : audience.type;
}

export function AudiencePicker({roster, audience, onChange}: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const choices: {value: Audience; label: string; colour?: string}[] = [
    {value: {type: 'everyone'}, label: 'Everyone'},
    {value: {type: 'notArrived'}, label: 'Not arrived'},
    ...roster.categories.map(({id, name, colour}) => ({
      value: {type: 'category', categoryId: id} as const,
      label: name,
      colour,
    })),
  ];
  const selectedChoice = choices.find(
    ({value}) => getAudienceKey(value) === getAudienceKey(audience),
  );
  const describeAudience = (value: Audience) =>
    formatReach(selectAudience(roster.guests, value));

  return (
    <>
      <SelectField
        label="To"
        value={selectedChoice?.label ?? 'Choose'}
        hint={describeAudience(audience)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          isVisible
          title="Send to"
          options={choices.map(choice => ({
            ...choice,
            description: describeAudience(choice.value),
          }))}
          selectedValue={selectedChoice?.value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
