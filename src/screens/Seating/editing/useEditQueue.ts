import {
  applyEdit,
  applyValidEdits,
  type FloorPlan,
  type SeatingEdit,
} from '@foyer/domain/seating';
import isEqual from 'fast-deep-equal';
import {useEffect, useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import {createRequestId} from '../../../api/requests';
import type {Roster} from '../../../hooks/useRoster';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {
  seatingEditsDiscarded,
  seatingEditsQueued,
  type QueuedSeatingEdit,
} from '../../../store/seatingQueueSlice';
import {savedSeatingEditsCleared} from '../../../store/seatingSyncSlice';

export type EditQueue = ReturnType<typeof useEditQueue>;

/** The stored plan with this phone's edits applied, whether the server has them yet or not. */
export function useEditQueue(
  eventId: string,
  {tables, landmarks, guestsById}: Roster,
) {
  const dispatch = useAppDispatch();
  const isOfEvent = (queued: QueuedSeatingEdit) => queued.eventId === eventId;
  const pendingEdits = useAppSelector(
    state => state.seatingQueue.filter(isOfEvent),
    shallowEqual,
  );
  const savedEdits = useAppSelector(
    state => state.seatingSync.savedEdits.filter(isOfEvent),
    shallowEqual,
  );
  const isRetrying = useAppSelector(state => state.seatingSync.isRetrying);
  const hasWriteFailed = useAppSelector(
    state => !!state.storage.hasWriteFailed.seatingQueue,
  );
  const context = useMemo(
    () => ({eventId, guests: guestsById}),
    [eventId, guestsById],
  );
  const storedPlan = useMemo<FloorPlan>(
    () => ({tables, landmarks}),
    [tables, landmarks],
  );
  const savedPlan = useMemo(
    () =>
      applyValidEdits(
        storedPlan,
        savedEdits.map(({edit}) => edit),
        context,
      ),
    [storedPlan, savedEdits, context],
  );
  const plan = useMemo(
    () =>
      applyValidEdits(
        savedPlan,
        pendingEdits.map(({edit}) => edit),
        context,
      ),
    [savedPlan, pendingEdits, context],
  );

  useEffect(() => {
    if (savedEdits.length > 0 && isEqual(savedPlan, storedPlan)) {
      dispatch(savedSeatingEditsCleared());
    }
  }, [savedEdits, savedPlan, storedPlan, dispatch]);

  /** Queues all of `edits` and returns the resulting plan, or throws the refusal of the first invalid one. */
  const submitEdits = useLatestCallback((edits: SeatingEdit[]): FloorPlan => {
    const nextPlan = edits.reduce(
      (current, edit) => applyEdit(current, edit, context),
      plan,
    );
    if (!isEqual(nextPlan, plan)) {
      dispatch(
        seatingEditsQueued(
          edits.map(edit => ({id: createRequestId(), eventId, edit})),
        ),
      );
    }
    return nextPlan;
  });
  const discardEdits = useLatestCallback(() => {
    dispatch(seatingEditsDiscarded(pendingEdits));
  });

  return {
    plan,
    submitEdits,
    discardEdits,
    pendingCount: pendingEdits.length,
    isRetrying,
    /** True while pending edits exist only in memory, so that killing the app would lose them. */
    hasUnpersistedEdits: hasWriteFailed && pendingEdits.length > 0,
  };
}
