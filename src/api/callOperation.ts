import {
  operations,
  type OperationContract,
  type OperationInput,
  type OperationName,
  type OperationOutput,
} from '@foyer/domain/operations';
import {httpsCallable} from 'firebase/functions';
import type {Backend} from './backend';
import {awaitRequest, REQUEST_TIMEOUT_MS} from './requests';

const LONG_OPERATION_TIMEOUT_MS = 120_000;

/** The callable SDK sends `undefined` as null, which an optional field would refuse. */
function omitUndefined(input: unknown): unknown {
  return JSON.parse(JSON.stringify(input));
}

export async function callOperation<Name extends OperationName>(
  {functions}: Backend,
  name: Name,
  input: OperationInput<Name>,
): Promise<OperationOutput<Name>> {
  const {isLong}: OperationContract = operations[name];
  const timeoutMs = isLong ? LONG_OPERATION_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
  const callFunction = httpsCallable<unknown, OperationOutput<Name>>(
    functions,
    isLong ? 'handleLongOperation' : 'handleOperation',
    {timeout: timeoutMs},
  );
  // The SDK's own timeout starts only after it has an ID token.
  const {data} = await awaitRequest(
    callFunction({name, input: omitUndefined(input)}),
    timeoutMs,
  );
  return data;
}
