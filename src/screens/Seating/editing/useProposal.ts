import {formatCount} from '@foyer/domain/model';
import {isRefusal} from '@foyer/domain/refusals';
import {
  applyPlacements,
  type FloorPlan,
  type SeatingProposal,
} from '@foyer/domain/seating';
import {useMemo, useRef, useState} from 'react';
import {useToast} from '../../../components';
import {useOperation} from '../../../hooks/useOperation';
import type {SeatingData} from '../useSeatingData';

export type ProposalControls = ReturnType<typeof useProposal>;

/** Requests, previews and applies a proposal of "Seat everyone". */
export function useProposal(
  {eventId, plan, guestsById}: SeatingData,
  areTicketsHeld: boolean,
) {
  const toast = useToast();
  const propose = useOperation('proposeSeating');
  const apply = useOperation('applySeatingProposal');
  const [proposal, setProposal] = useState<SeatingProposal | null>(null);
  const [isRefusedAsStale, setIsRefusedAsStale] = useState(false);
  const seedRef = useRef(0);

  /** Null without a proposal, or when the plan has changed so that it no longer fits. */
  const previewPlan = useMemo<FloorPlan | null>(() => {
    try {
      return (
        proposal && {
          ...plan,
          tables: applyPlacements(plan.tables, proposal.placements, guestsById),
        }
      );
    } catch {
      return null;
    }
  }, [plan, proposal, guestsById]);
  const proposedGuestIds = useMemo(
    () => new Set(proposal?.placements.map(({guestId}) => guestId)),
    [proposal],
  );

  async function requestProposal(): Promise<void> {
    seedRef.current += 1;
    try {
      setProposal(await propose.run({eventId, seed: seedRef.current}));
      setIsRefusedAsStale(false);
    } catch (error) {
      toast.showError(error);
    }
  }

  async function applyProposal({
    fingerprint,
    placements,
  }: SeatingProposal): Promise<void> {
    try {
      await apply.run({eventId, fingerprint, placements});
      setProposal(null);
      const summary = `Seated ${formatCount(placements.length, 'guest')}`;
      toast.showSuccess(
        areTicketsHeld ? summary : `${summary}. Tickets are on their way.`,
      );
    } catch (error) {
      if (isRefusal(error, 'proposal_stale')) {
        setIsRefusedAsStale(true);
      } else {
        toast.showError(error);
      }
    }
  }

  return {
    proposal,
    previewPlan,
    proposedGuestIds,
    isStale: isRefusedAsStale || previewPlan === null,
    isRequesting: propose.isPending,
    isApplying: apply.isPending,
    requestProposal,
    applyProposal,
    discardProposal: () => setProposal(null),
  };
}
