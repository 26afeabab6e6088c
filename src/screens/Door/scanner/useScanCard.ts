import {createFrameFilter, type WalkIn} from '@foyer/domain/checkIn';
import type {Guest} from '@foyer/domain/model';
import {useEffect, useMemo, useState} from 'react';
import {useDevice} from '../../../services';
import {useAppStore} from '../../../store/hooks';
import type {ScanResult, WalkInOptions} from '../../../sync/checkInCommands';
import {useCheckInCommands} from '../useCheckInCommands';

export type ScanCardState =
  | Exclude<ScanResult, {type: 'unknown'}>
  | {type: 'lookingUp'}
  /** `isConfirmed` is false if only this phone's roster was searched. */
  | {type: 'unknown'; isConfirmed: boolean};

/** The card under the camera and the actions that change it. The actions are stable between renders. */
export function useScanCard(eventId: string) {
  const {haptics} = useDevice();
  const store = useAppStore();
  const commands = useCheckInCommands(eventId);
  const [card, setCard] = useState<ScanCardState | null>(null);

  const actions = useMemo(() => {
    const isFirstFrame = createFrameFilter();
    let latestRequestIndex = 0;

    function showResult(result: ScanResult, isConfirmed = false) {
      haptics.trigger(result.type === 'accepted' ? 'success' : 'error');
      setCard(
        result.type === 'unknown' ? {type: 'unknown', isConfirmed} : result,
      );
    }

    async function scanCode(content: string) {
      if (!isFirstFrame(content, Date.now())) {
        return;
      }
      const requestIndex = ++latestRequestIndex;
      const result = await commands.scanTicket(content);
      if (result.type !== 'unknown' || !store.getState().network.isOnline) {
        showResult(result);
        return;
      }
      setCard({type: 'lookingUp'});
      const isConfirmed = await commands.lookUpCode(result.ticketCode);
      // A late answer must neither cover the next guest's card nor check someone in unseen.
      if (requestIndex === latestRequestIndex) {
        showResult(await commands.scanTicket(content), isConfirmed);
      }
    }

    function cancelLookup() {
      latestRequestIndex += 1;
    }

    async function showManualResult(result: Promise<ScanResult>) {
      cancelLookup();
      showResult(await result);
    }

    return {
      scanCode,
      cancelLookup,
      checkInGuest: (guest: Guest) =>
        showManualResult(commands.checkInGuest(guest)),
      addWalkIn: (walkIn: WalkIn, options: WalkInOptions) =>
        showManualResult(commands.addWalkIn(walkIn, options)),
      undoScans: commands.undoScans,
      async setArrivedCount(guest: Guest, arrivedCount: number) {
        haptics.trigger('selection');
        const {scanIds, isSaved} = await commands.setArrivedCount(
          guest,
          arrivedCount,
        );
        setCard(current =>
          current?.type === 'accepted' && current.guestId === guest.id
            ? {...current, isSaved, scanIds: [...current.scanIds, ...scanIds]}
            : current,
        );
      },
    };
  }, [commands, haptics, store]);

  useEffect(() => actions.cancelLookup, [actions]);

  return {card, actions};
}

export type ScanCardActions = ReturnType<typeof useScanCard>['actions'];
