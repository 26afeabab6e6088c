import type {
  OperationInput,
  OperationName,
  OperationOutput,
} from '@foyer/domain/operations';
import {RefusalError} from '@foyer/domain/refusals';
import {useCallback, useRef, useState} from 'react';
import {callOperation} from '../api/callOperation';
import {useBackend} from '../services';
import {useAppStore} from '../store/hooks';

/** Rejects with a `RefusalError`; at once, with `offline`, when there is no network. */
export function useOperationCaller() {
  const backend = useBackend();
  const store = useAppStore();
  return useCallback(
    async <Name extends OperationName>(
      name: Name,
      input: OperationInput<Name>,
    ): Promise<OperationOutput<Name>> => {
      if (!store.getState().network.isOnline) {
        throw new RefusalError('offline');
      }
      return callOperation(backend, name, input);
    },
    [backend, store],
  );
}

/** For a button: `run` rejects like `useOperationCaller`, and a double tap joins the pending call. */
export function useOperation<Name extends OperationName>(name: Name) {
  const callNamedOperation = useOperationCaller();
  const pendingCalls = useRef(
    new Map<string, Promise<OperationOutput<Name>>>(),
  ).current;
  const [isPending, setIsPending] = useState(false);

  const run = useCallback(
    (input: OperationInput<Name>) => {
      const inputKey = JSON.stringify({...input, requestId: null});
      const call =
        pendingCalls.get(inputKey) ??
        callNamedOperation(name, input).finally(() => {
          pendingCalls.delete(inputKey);
          setIsPending(pendingCalls.size > 0);
        });
      pendingCalls.set(inputKey, call);
      setIsPending(true);
      return call;
    },
    [callNamedOperation, name, pendingCalls],
  );

  return {run, isPending};
}
