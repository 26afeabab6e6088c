import {getErrorMessage, isTransientError} from '@foyer/domain/refusals';
import type {FloorPlan} from '@foyer/domain/seating';
import isEqual from 'fast-deep-equal';
import {useEffect, useMemo, useState} from 'react';
import useLatestCallback from 'use-latest-callback';
import {getBackoffDelayMs} from '../../../api/requests';
import {useToast} from '../../../components';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useOperationCaller} from '../../../hooks/useOperation';
import type {Roster} from '../../../hooks/useRoster';
import {applyEdit, applyValidEdits, type Edit} from './edits';

const MAX_ATTEMPT_COUNT = 5;
/** How long a saved edit stays applied locally if the listener never shows its result. */
const LISTENER_TIMEOUT_MS = 15_000;

type PendingEdit = {edit: Edit; failureCount: number; onRollback?: () => void};
export type EditQueue = ReturnType<typeof useEditQueue>;

/** Shows edits at once and saves them one at a time, in order. A refused edit is rolled back with its reason. */
export function useEditQueue(
  eventId: string,
  {tables, landmarks, guestsById}: Roster,
) {
  const callOperation = useOperationCaller();
  const isOnline = useIsOnline();
  const toast = useToast();
  const [pendingEdits, setPendingEdits] = useState<PendingEdit[]>([]);
  const [savedEdits, setSavedEdits] = useState<Edit[]>([]);
  const context = useMemo(
    () => ({eventId, guests: guestsById}),
    [eventId, guestsById],
  );
  const storedPlan = useMemo<FloorPlan>(
    () => ({tables, landmarks}),
    [tables, landmarks],
  );
  const savedPlan = useMemo(
    () => applyValidEdits(storedPlan, savedEdits, context),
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

  const sendEdit = useLatestCallback(async (pending: PendingEdit) => {
    const replacePending = (replacements: PendingEdit[]) =>
      setPendingEdits(current =>
        current.flatMap(item => (item === pending ? replacements : item)),
      );
    try {
      await callOperation(pending.edit.name, {eventId, ...pending.edit.input});
      setSavedEdits(current => [...current, pending.edit]);
      replacePending([]);
    } catch (error) {
      const failureCount = pending.failureCount + 1;
      if (isTransientError(error) && failureCount < MAX_ATTEMPT_COUNT) {
        replacePending([{...pending, failureCount}]);
      } else {
        replacePending([]);
        pending.onRollback?.();
        toast.showError(`Not saved. ${getErrorMessage(error)}`);
      }
    }
  });

  const [nextEdit] = pendingEdits;
  useEffect(() => {
    if (nextEdit && isOnline) {
      const delayMs =
        nextEdit.failureCount === 0
          ? 0
          : getBackoffDelayMs(nextEdit.failureCount);
      const timer = setTimeout(() => sendEdit(nextEdit), delayMs);
      return () => clearTimeout(timer);
    }
  }, [nextEdit, isOnline, sendEdit]);

  const hasListenerCaughtUp = useMemo(
    () => isEqual(savedPlan, storedPlan),
    [savedPlan, storedPlan],
  );
  useEffect(() => {
    if (savedEdits.length > 0) {
      const timer = setTimeout(
        () => setSavedEdits([]),
        hasListenerCaughtUp ? 0 : LISTENER_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [savedEdits, hasListenerCaughtUp]);

  /** Queues all of `edits` and returns the resulting plan, or throws the refusal of the first invalid one. */
  const submitEdits = useLatestCallback(
    (edits: Edit[], onRollback?: () => void): FloorPlan => {
      const nextPlan = edits.reduce(
        (current, edit) => applyEdit(current, edit, context),
        plan,
      );
      if (!isEqual(nextPlan, plan)) {
        setPendingEdits(current => [
          ...current,
          ...edits.map(edit => ({edit, failureCount: 0, onRollback})),
        ]);
      }
      return nextPlan;
    },
  );

  return {
    plan,
    submitEdits,
    pendingCount: pendingEdits.length,
    isRetrying: !!nextEdit?.failureCount,
  };
}
