import {canReceiveNotifications} from '@foyer/domain/admission';
import {selectAudience, type Audience} from '@foyer/domain/messages';
import {formatCount, type Guest} from '@foyer/domain/model';
import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {OptionSheet, SelectField, type Option} from '../../components';
import type {Roster} from '../../hooks/useRoster';

type Props = {
  roster: Roster;
  audience: Audience;
  onChange: (audience: Audience) => void;
};

function formatRecipientCounts(guests: Guest[]): string {
  const reachableCount = guests.filter(canReceiveNotifications).length;
  const unreachableCount = guests.length - reachableCount;
  const reachableLabel = `Reaches ${formatCount(reachableCount, 'guest')}`;
  return unreachableCount === 0
    ? reachableLabel
    : `${reachableLabel} · ${unreachableCount} more without email`;
}

function getAudienceKey(audience: Audience): string {
  return audience.type === 'category' ? audience.categoryId : audience.type;
}

export function AudiencePicker({roster, audience, onChange}: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const choices: Option<Audience>[] = [
    {value: {type: 'everyone'}, label: 'Everyone', icon: Users},
    {value: {type: 'notArrived'}, label: 'Not arrived', icon: Clock},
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
    formatRecipientCounts(selectAudience(roster.guests, value));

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
