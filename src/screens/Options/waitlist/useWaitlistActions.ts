import {getRemainingCapacity} from '@foyer/domain/admission';
import {formatCount, type Event, type WaitlistEntry} from '@foyer/domain/model';
import {isRefusal} from '@foyer/domain/refusals';
import {useState} from 'react';
import {useConfirm, useToast} from '../../../components';
import {useOperation} from '../../../hooks/useOperation';

export function useWaitlistActions(event: Event, headcount: number) {
  const confirm = useConfirm();
  const toast = useToast();
  const admission = useOperation('admitWaitingParty');
  const removal = useOperation('leaveWaitlist');
  const [upgradeError, setUpgradeError] = useState<unknown>(null);

  async function admitParty({id, name, partySize}: WaitlistEntry) {
    const missingCount =
      partySize - getRemainingCapacity({capacity: event.capacity, headcount});
    const raiseCapacity = missingCount > 0;
    const confirmation = {
      title: `Admit ${name}?`,
      message: `This needs ${formatCount(missingCount, 'more place')}, so capacity goes up to ${headcount + partySize}. We’ll email them that they’re in.`,
      confirmLabel: 'Raise capacity and admit',
    };
    if (raiseCapacity && !(await confirm(confirmation))) {
      return;
    }
    setUpgradeError(null);
    try {
      await admission.run({eventId: event.id, guestId: id, raiseCapacity});
      toast.showSuccess(`${name} is on the guest list.`);
    } catch (error) {
      if (isRefusal(error, 'guest_limit_reached')) {
        setUpgradeError(error);
      } else {
        toast.showError(error);
      }
    }
  }

  async function removeParty({id, name}: WaitlistEntry) {
    const confirmation = {
      title: `Remove ${name}?`,
      message:
        'They lose their turn on the waitlist. We don’t email them about it.',
      confirmLabel: 'Remove',
      isDestructive: true,
    };
    if (await confirm(confirmation)) {
      await removal
        .run({eventId: event.id, guestId: id})
        .catch(toast.showError);
    }
  }

  return {
    admitParty,
    removeParty,
    upgradeError,
    isPending: admission.isPending || removal.isPending,
  };
}
