import {
  operations,
  type OperationContract,
  type OperationName,
} from '@foyer/domain/operations';
import {RefusalError} from '@foyer/domain/refusals';
import {z} from 'zod';
import {accountHandlers} from '../accounts/handlers';
import {admissionHandlers} from '../admission/handlers';
import {attendanceHandlers} from '../attendance/handlers';
import {categoryHandlers} from '../categories/handlers';
import {eventHandlers} from '../events/handlers';
import {exportHandlers} from '../export/handlers';
import {fileHandlers} from '../files/handlers';
import {guestViewHandlers} from '../guestView/handlers';
import {messageHandlers} from '../messages/handlers';
import {printHandlers} from '../print/handlers';
import {seatingHandlers} from '../seating/handlers';
import {assertAccess, type AccessTarget} from './assertAccess';
import type {OperationContext, OperationHandlers} from './context';
import {parseInput} from './parseInput';

const handlers: OperationHandlers<typeof operations> = {
  ...accountHandlers,
  ...admissionHandlers,
  ...attendanceHandlers,
  ...categoryHandlers,
  ...eventHandlers,
  ...exportHandlers,
  ...fileHandlers,
  ...guestViewHandlers,
  ...messageHandlers,
  ...printHandlers,
  ...seatingHandlers,
};

const requestSchema = z.object({
  name: z.enum(Object.keys(operations) as OperationName[]),
  input: z.unknown(),
});

/** A lone surrogate, as left by a truncated emoji, would make Firestore reject the whole batch. */
function replaceLoneSurrogates(request: unknown): unknown {
  return JSON.parse(JSON.stringify(request), (_key, value) =>
    typeof value === 'string' ? Buffer.from(value).toString() : value,
  );
}

/** Runs a request of the form `{name, input}`. `isLong` identifies the function that received it. */
export async function dispatchOperation(
  request: unknown,
  context: OperationContext,
  {isLong}: {isLong: boolean},
): Promise<unknown> {
  const {name, input} = parseInput(
    requestSchema,
    replaceLoneSurrogates(request),
  );
  const contract: OperationContract = operations[name];
  if (contract.isLong && !isLong) {
    throw new RefusalError('invalid_input', {field: 'name'});
  }
  const parsedInput = parseInput(contract.input, input);
  await assertAccess(context, contract.access, parsedInput as AccessTarget);
  // The compiler cannot correlate `name` with its input type; the contract's schema has just checked it.
  return handlers[name](parsedInput as never, context);
}
