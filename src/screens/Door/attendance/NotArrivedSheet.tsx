import {canReceiveNotifications} from '@foyer/domain/admission';
import {formatPartyName, type Guest} from '@foyer/domain/model';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {OptionSheet, useToast, type Option} from '../../../components';
import {STORAGE_FULL_WARNING, useCheckInCommands} from '../useCheckInCommands';
import {useContactActions} from './useContactActions';

type Props = {
  guest: Guest;
  isReadOnly: boolean;
  onRemind: () => void;
  onClose: () => void;
};

/** Open while mounted. */
export function NotArrivedSheet({guest, isReadOnly, onRemind, onClose}: Props) {
  const toast = useToast();
  const commands = useCheckInCommands(guest.eventId);
  const contactActions = useContactActions(guest);

  async function checkInGuest() {
    const result = await commands.checkInGuest(guest);
    if (result.type !== 'accepted') {
      return;
    }
    if (result.isSaved) {
      toast.showSuccess(`${guest.name} checked in`);
    } else {
      toast.showError(STORAGE_FULL_WARNING);
    }
  }

  const options: Option<() => void>[] = contactActions.map(
    ({onPress, ...action}) => ({...action, value: onPress}),
  );
  if (!isReadOnly) {
    options.unshift({
      label: 'Check in',
      icon: CircleCheck,
      value: checkInGuest,
    });
  }
  if (!isReadOnly && canReceiveNotifications(guest)) {
    options.push({label: 'Send a reminder', icon: BellRing, value: onRemind});
  }
  return (
    <OptionSheet
      isVisible
      title={formatPartyName(guest)}
      subtitle="Not arrived"
      options={options}
      onSelect={runAction => runAction()}
      onClose={onClose}
    />
  );
}
