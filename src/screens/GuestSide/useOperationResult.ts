import type {
  OperationInput,
  OperationName,
  OperationOutput,
} from '@foyer/domain/operations';
import {useEffect, useState} from 'react';
import type {Resource} from '../../hooks/resource';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useOperationCaller} from '../../hooks/useOperation';

/**
 * Calls an operation once, as soon as the device is online. The result is kept,
 * so a form under it survives going offline. `input` must be memoized.
 */
export function useOperationResult<Name extends OperationName>(
  name: Name,
  input: OperationInput<Name>,
): Resource<OperationOutput<Name>> {
  const callOperation = useOperationCaller();
  const isOnline = useIsOnline();
  const [result, setResult] = useState<{
    input: unknown;
    resource: Resource<OperationOutput<Name>>;
  } | null>(null);
  const resource = result?.input === input ? result.resource : null;
  const needsCall = isOnline && resource === null;

  useEffect(() => {
    if (!needsCall) {
      return undefined;
    }
    let isCurrent = true;
    callOperation(name, input).then(
      data =>
        isCurrent && setResult({input, resource: {status: 'ready', data}}),
      error =>
        isCurrent &&
        setResult({
          input,
          resource: {status: 'error', error, retry: () => setResult(null)},
        }),
    );
    return () => {
      isCurrent = false;
    };
  }, [callOperation, name, input, needsCall]);

  return resource ?? {status: isOnline ? 'loading' : 'offline'};
}
